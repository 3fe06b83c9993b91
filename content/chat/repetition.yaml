# Remarks on a message that is the same as the one before. The first rule that
# matches opens the usual reply; a rule without replies passes without remark.
- id: repetition.reaction
  match: ['^(<yes>|<no>|<filler>|<laughter>|<thanks>|why|bye|goodbye|good ?night|sorry)$']
- id: repetition.greeting
  match: ['^<greeting>( <addressee>)?$']
  replies: [Still here!, "Two greetings, lucky me."]
- id: repetition.question
  match: ['^(<questionWord>|<auxiliary>|<askVerb>)']
  replies:
    - You've asked twice, so let me try again.
    - Perhaps my last answer missed.
- id: repetition.statement
  match: ['\w+']
  replies:
    - You've said that twice, so I know you mean it.
    - I heard you, I promise.

# Replaces the usual reply from the third time on.
- id: repetition.persistent
  replies:
    - You've sent that a few times now, so I may be missing what you need. Could you say it another way?
    - Same words again. I'm listening, truly. What's behind them?
    - text: We seem to be going in a circle. Shall we try something different?
      suggestions: [Ask me something, Tell me a joke]
