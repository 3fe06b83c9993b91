patterns:
  add: |
    ({reason} (so|please|abeg|can you) )?(remind|remember) me( {when=when})? (<to>|make i|say( make i)?|that i (need|have|want) to|that i (must|should)|i (need|have) to) {title}
    remind me( {when=when})? (about|that|for|of(?= .*<date>)) (?!your |you |what |who |how |why ){title}
    remind me( {when=when})? (?=not to |i have |(pay|buy|call|send|read|collect|submit|check|take|go|do) ){title}
    remind me( {when=when})?( <to>| about| of something)?
    {when=when} remind me (<to>|about) {title}
    ((i (want|need|would like)( to)? |can i |id like )?(set|add|create|make|put|save|write)( up| me)? (a|an|a new|new|another|one)|(i (want|need|would like)|give me) a(?= reminder)|(a )?new) <task>( (to|on|in) <taskList>)?( for (me|myself))?( {when=when})?( (<to>|for|about|that|called|saying))?( {title})?
    (set|add|create|make)( up)? <task>( {when=when})?( (<to>|for|about|that))?( {title})?
    (add|put|write|save|include|note|place)( down)? (<to>|on|in|into) <taskList>( to| that)? {title}
    (i (want|need) to )?(add|put|write|save|include|note|place|stick|throw)( down)? {title}( down)? (<to>|on|in|into|onto|for) (<taskList>|<myTasks>|my (calendar|diary|schedule|agenda))( {when=when})?
    (i (need|have|want) to|i must) {title}( so| please| abeg| can you)* remind me( {when=when})?
    (?=(i|we) (have|get) .*<date>){title}( so| please| abeg| can you)* remind me
    i (want|need|would like) to (be|get) reminded( (<to>|about) {title})?
    (do not let me forget|make sure i( do not forget| remember)|make i no forget|no let me forget)( <to>| about)? {title}
    (todo|note to self|reminder <to>)( -)? (?!list\b){title}
  # Added at once if it has a date. Otherwise Mynah asks first.
  addIfDated: |
    (add|note down|write down|jot down|make a note to|reminder|to do) (?!(me|you|us|up|it|that|this|more|list|or|is|to|onto)\b|\d+$|.*\b((to|on) (my|the|your)|playlist|alarms?|calendar)\b){title}
    (note|write|jot)( down)? that i (must|should|need to|have to) {title}
    i (must|should|need to|have to) (remember|not forget) to {title}
    remember to (?!.*\b(you|your|yourself)\b){title}
replies:
  added:
    - Added “{title}” to your to-do list. There's no alarm, so ask me what's due any time.
    - I've added a to-do for that. It won't ring, but it'll be there when you look.
    - “{title}” is added to your to-dos. No alarm, just one less thing to carry in your head.
  addedWithDate:
    - Added “{title}” to your to-do list for {day}. There's no alarm, so ask me what's due any time.
    - I've added a to-do for {day}. It won't ring, but it'll be waiting on your list.
    - Added to your to-dos for {day}. No alarm, just one less thing to carry in your head.
  duplicate:
    - “{title}” is already on your to-do list, so I didn't add it twice.
    - You're ahead of me. That one's already on your to-do list.
  askTitle:
    - Sure. What should the to-do say?
    - Happy to. What shall I put on your to-do list?
  confirm:
    - Shall I add “{title}” to your to-do list?
    - Do you want “{title}” as a to-do?
  tooLong:
    - That's too long for one to-do. Try it again in {limit} characters or fewer.
  invalidDate:
    - I can't find “{date}” on the calendar, so I haven't added it. Try it with another date.
