# People often leave punctuation out. A clause ends after each match.
- id: clauseBreaks.afterOpener
  match:
    - ^(<filler> |<laughter> )*((<greeting>|<thanks>|sorry)( <addressee>)?|<filler>|<laughter>|<yes>|nope|nah|mynah)(?= <sentenceStart> \w)
    - ^(and |so )?(what|how) about you(?= (<questionWord>|<auxiliary>|any) \w)
    - ^(i am|am) (doing )?(<degree> )?<wellbeing>( <thanks>)?(?= (i|just|how|what) \w)
    - ^i do not know(?= (that is|i|it is|maybe) \w)
    - ^(yes|yeah|yep|yup|nope|nah)(?= (last|once|twice|but|a few|many|when|since|every) )
    - ^no( o)?(?= (i|it|my|you|we|he|she|they|that is|tell) \w)
- id: clauseBreaks.beforeQuestion
  match:
    - (?<!_ )(?!(and|but|so|to|you|please|not|or|can|just|now|then|me|know|have|got|there|<questionWord>) )[a-z]+(?= (and |but |so |please |now )?(tell me (a|an|something|another)|(can|could) you (please )?(help|tell|give|cheer)|how are you|what (should|can|do) i do|any (advice|tips|ideas)) )
    - (?<!_ )[a-z]+(?= (and|but|so) (<questionWord> (\w+ )?<auxiliary>|<auxiliary> you|i|my \w+ is) )
    - (?!and )[a-z]+(?= ((and )?(what|how) about you|and you|and yourself|and yours|you nko) _)
