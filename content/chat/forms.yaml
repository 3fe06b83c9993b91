# Sentence forms. A question or a request is not taken as an answer to Mynah's
# last line, apart from a guess such as "is it a clock?".
- id: forms.guess
  match: ['^(is|was|could) it (be )?(a|an|the|your|\w+$)']
- id: forms.question
  match:
    - ^(and |but |so )?(<questionWord>(?! (a|an|i|my|we) )|am i|<auxiliary> (not )?(you|your|i|my|we|he|she|they|it|that|this|there|the|anyone|anybody|someone|somebody)|(got )?any \w+|ever \w+|how (i|we) go|(is|are|does|should) (?!a |an |not |very |so |too |be |have )\w+ \w+|you (know|like) \w+$)
- id: forms.request
  match:
    - ^(please |just |now )?(<askVerb> (me|us|a|an|some|something|another)|let us|(ask|entertain|cheer|amuse|surprise) me|stop)
