patterns:
  list: |
    (<whatIs>|wetin( dey)?|(is there |do i have )?anything|what do i have|(what|which|(do i have |are there )?any) <task>( are| is)?|<task>|<show> what is)( still| else)? (due|pending|outstanding)( {when=when}| soon| next)?
    due {when=when}
    (<show> )?(<whatIs>|wetin dey|what do i have|(is there |do i have )?anything)( else| left| next| still)?( on| in| for|(?<=dey)) <taskList>( {when=when})?
    ((<show>|<whatIs>) )?(all )?(of )?my (open |pending |current |remaining |upcoming )?(<task>( list)?|list)( {when=when})?
    (<show> )?(all |the |any )?(open |pending )?(todos?|to dos|tasks|reminders|<task> list)( {when=when})?
    ((<show>|<whatIs>) )?{when=possessiveDay} <task>( list)?
    (what|which|how many) <task> (do i have|have i got|i get|are( there)?|did i set)( left| open| remaining)?( {when=when})?
    (do i have|have i got|are there|i get)( any)? <task>( {when=when})?
    (what( else)? (do i|i) (still )?(have|need) to do|what (am i supposed|have i got) to do|what is left to do|wetin i (get|suppose|need)( to)? do|do i have anything to do)( {when=when})?
    (what do i have|wetin i get|do i have anything)( on| planned)? {when=when}
    (<show>|<whatIs>)( on)? my (schedule|agenda|plans?)( {when=when})?
    (what did i (ask|tell) you to remind me( of| about| to do)?|remind me what i (have|need) to do)( {when=when})?
    (what(?! is .* for$)|read|tell|show|list|repeat|go (through|over)|how many|(i want to|can i) (hear|see))( .+)? <myTasks>( to me| back to me| look like| items)?( {when=when})?
  find: |
    (is|are|(check |check to see )?(if|whether)|do i have|did i (add|put)|have i (added|put)) (?!any){title}( is| are)? (on|in|to) <taskList>( now| right now| already)?
    (do i have|is there|did i (set|add|create)) a <task>( set)? (for|to|about) {title}
  findIfListed: |
    when (is|are) {title} due
    is {title} <done>
    when (do i (have|need) to|should i|am i supposed to) {title}
  listOverdue: |
    (<whatIs>|(is there |is |do i have )?anything|(what|which|any) <task>( are| is)?) overdue
    ((<show>|<whatIs>|do i have) )?(my |any |the )?(overdue|late|missed) <task>
replies:
  found:
    - It's on your list, as {titles}.
    - You have {titles} on your list.
  foundWithDate:
    - '{titles} is on your list for {day}.'
    - You have {titles} down for {day}.
  notListed:
    - I don't see that among your open to-dos.
    - That's not on your list. Say "remind me to" and the task to add it.
  open:
    - 'You have {count} open: {titles}.'
    - '{count} to go: {titles}.'
  due:
    - 'You have {count} due {day}: {titles}.'
    - '{count} due {day}: {titles}.'
  dueAndOverdue:
    - 'You have {count} waiting {day}, counting {overdueCount} overdue: {titles}.'
    - '{count} to clear {day}, with {overdueCount} overdue: {titles}.'
  overdue:
    - '{count} slipped past the date: {titles}. One at a time will do it.'
    - 'You have {count} overdue: {titles}.'
  noneOpen:
    - Your to-do list is clear. Say "remind me to" and a task whenever you need one.
    - Nothing on your to-do list at all. To add something, start with "remind me to".
  noneDue:
    - Nothing's due {day}. You have {count} open in all.
    - You're clear {day}. Your list has {count} for another time.
  noneOverdue:
    - Nothing's overdue. Nicely kept.
    - You're not behind on anything.
