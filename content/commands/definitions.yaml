patterns:
  define: |
    (define|definition( of| for)?)( (the )?(word|term))? {term}
    ((<whatIs>|<give>|look up|explain|describe) )?(the |a )?(dictionary )?(meaning(?! of (life|the universe|existence)$)|definition) (of|for)( (the )?(word|term))? {term}( in english)?
    what (is meant|(does|is)( it)? mean|do we mean) by {term}
    (find (out )?)?(what|wetin)( exactly)?( does| do| is)?( the (word|term))? (?!(is )?lifes ){term} (means?|meaning)( in english)?
    look up the word {term}
  # These are ordinary talk unless the term is known.
  explain: |
    (what (exactly )?(is|are)|wetin be|explain( to me)?( what is| what are| about)?) {term}( exactly| to me| in simple (terms|words|english)| in (a |an )?(business|marketing|accounting|bookkeeping|programming|python|sql|html|css|databases?|computing|computers?|biology|science|economics))?
    (explain )?what {term} (is|are)
    look up {term}
    what do you (mean|understand) by {term}
    {term} (meaning|definition|means what)
  explainIfTaught: |
    (tell|teach) me( more)? about {term}
    what does {term} (stand for|do)
    how (does|do) {term} work
  compare: |
    (<whatIs> |explain )?(the )?(difference|differentiate|distinguish) between {first} and {second}
  compareIfTaught: |
    {first} (vs|versus) {second}
replies:
  keyTerm:
    - “{term}” means {definition} There's more in {course}.
    - '“{term}” comes up in {course}. It means {definition}'
  comparison:
    - "Here's what each means.\n\n{first}\n\n{second}"
    - "Side by side:\n\n{first}\n\n{second}"
  word:
    - The word “{word}” means {definition}.
    - My dictionary says “{word}” means {definition}.
  wordWithTwoSenses:
    - The word “{word}” means {definition}. It can also mean {otherDefinition}.
    - 'My dictionary gives two meanings for “{word}”. One is {definition}. The other is {otherDefinition}.'
  similarWord:
    - If you mean “{word}”, that's {definition}.
    - The nearest word I have is “{word}”, which means {definition}.
  unknown:
    - “{word}” isn't in my pocket dictionary, and I'd rather not guess. It may be worth checking the spelling.
    - I don't have a meaning for “{word}”, sorry. I only carry common English words.
