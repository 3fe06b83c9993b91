patterns:
  undo: |
    (no )?(undo|revert)( <pronoun>| (the |my |that )?(last )?(one|change|action|entry|sale|thing|<task>)| last| what you( just)? did)?
    (cancel|reverse|remove|delete) (the |my |that )(last )?(change|entry|sale)
  retract: |
    (no )?(cancel|reverse|scratch|scrap)( <pronoun>)?
    (no )?(take|put|bring|change) <pronoun> back
    (no )?((that|it) (was|is) (a mistake|wrong)|(i made a |my |na )?mistake|wrong (one|item|number|task)|i did not mean (to|that|it))
replies:
  done:
    - Undone. It's back the way it was.
    - Done, I've taken that back.
    - No harm done. That's undone.
  confirm:
    - My last change was to “{title}”. Shall I undo that?
    - The last thing I changed was “{title}”. Undo it?
  nothing:
    - There's nothing of mine to undo just now.
    - I have no recent change to take back.
