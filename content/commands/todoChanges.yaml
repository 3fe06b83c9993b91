patterns:
  changeAll: |
    (remove|delete|clear|erase|empty|wipe)( out)?( all( of)?| (everything|all|(all )?(the )?items) (on|from|in))? (<myTasks>|<taskList>(?<=s|list))
    (mark|tick)( off)? (everything|them all|all( of them| (of )?<taskList>)?)( off)?( as)?( <done>)?
  reopen: |
    (mark|set) {title}( as)? (not <done>|undone|incomplete|unfinished|open)
    (unmark|untick|uncheck) {title}
  complete: |
    (mark|set|tick)( as)? <done>( {title})?
    (mark|set|tick|check) {title}( off)?( as| is)? <done>( (on|in) <taskList>)?
    (tick|check|cross|strike|mark) (off|out(?<!check out)) {title}( (on|from) <taskList>)?
    (tick|check|cross|strike|scratch) (?!me |you ){title} off(( of| on| from)? <taskList>)?
    (complete|finish|close)( the| my)? <task> {title}
  # These are ordinary talk unless they name an open to-do.
  completeIfListed: |
    (tick|complete|done) (?!with ){title}
    mark {title}( as)? (paid|bought|sent|submitted)
    {title}( <task>)?( -)? (?<! (is|am|are) )<done>
  mentionCompletion: |
    (i am |i have |i |i don )?(just |already |finally )?(done with|through with|finished( with)?|finish|completed|done|did) {title}( today| already| now)?
    {title} (is|are|has been) <done>( now)?
    (i )?(have |just |already |finally )*(don |(?=[a-z]+ed |paid |bought |sent |wrote |written |made |took |met )){title}( today| already| now)?
  delete: |
    (remove|delete|take|drop|clear|erase|comot) (?!me ){title} (from|off|off of|out of|on) <taskList>
    (remove|delete|cancel)( the| my| a)? <task>( <to>| for| about| called)? (?!list$){title}
    (remove|delete|cancel) (?!(all|my|all my|the|a) <task>){title} <task>
  deleteIfListed: |
    (remove|delete|get rid of) {title}
  reschedule: |
    (move|change|postpone|push|shift|reschedule) {title}( from <date>)? (<to>|till|until|for) {when=when}
    (no )?(make (it|that)|i meant?) {when=when}( instead)?
replies:
  completed:
    - Ticked off “{title}”. Nice work.
    - “{title}” is done. One less thing.
    - Marked done. That must feel good.
  reopened:
    - “{title}” is back on your list.
    - Okay, that one's open again.
  deleted:
    - I've taken “{title}” off your list.
    - Removed. “{title}” is gone from your to-dos.
  rescheduled:
    - Moved “{title}” to {day}.
    - Okay, that's now due {day}.
  alreadyDone:
    - “{title}” is already ticked off.
    - You've already marked that one done.
  oneAtATime:
    - To be safe, I only change one to-do at a time. Name one, or open the list below.
  askWhich:
    - Which to-do do you mean, {titles}?
    - Is that {titles}?
  confirmCompletion:
    - Shall I tick “{title}” off your to-do list?
    - “{title}” is on your to-do list. Shall I mark it done?
  confirmMatch:
    - Do you mean “{title}”?
    - The closest I can find is “{title}”. Is that the one?
  notFound:
    - I can't find a to-do like that, so I've changed nothing.
    - That doesn't match anything on your to-do list. It may be worded differently there.
