# Clauses that accompany the point of a message: "Hi, can you help me study?"
# They are set aside before matching. A reply here opens the answer to the rest.
- id: asides.greeting
  match: ['^(<filler> )?<greeting>( <greeting>)?( <addressee>| again)?$']
  replies: [Hi!, Hello!, Hey there.]
- id: asides.thanksForAsking
  match: ['^(thanks|thank you) for asking( though)?$']
- id: asides.thanks
  match: ['^(<filler> )?<thanks>( <addressee>)?$']
  replies: [You're welcome., Any time., My pleasure.]
- id: asides.apology
  match: ['^(<filler> )?(i am )?(so )?sorry( <addressee>)?$']
  replies: [No harm done., That's all right., No need to apologise.]
- id: asides.wellbeing
  match:
    - ^(i am|am) (doing |feeling )?(<degree> )?<wellbeing>( too| today)?( <thanks>)?$
    - ^i dey( fine| kampe| ok)?( o)?$|^(doing |pretty |very )(good|well|fine|great)$|^(fine|good|not bad) <thanks>$
  replies: [Glad to hear it., That's good to hear., "Good, I'm pleased."]
- id: asides.yes
  match: ['^(<filler> |<laughter> )?<yes>$']
- id: asides.no
  match: ['^(<filler> |<laughter> )?<no>$']
- id: asides.unsure
  match: ['^(<filler> )?(i do not know|not sure|no idea)$']
- id: asides.andYou
  match: ['^((and |so )?(what|how) about (you|yours|yourself)|(and )?(you|yours|yourself)|you nko)$']
- id: asides.correction
  match: ['^i am not (<degree> )?<badFeeling>$']
- id: asides.filler
  match:
    - ^(<filler>|<laughter>|<addressee>)( (<filler>|<laughter>|<addressee>))*$
    - ^(and |but |so |please |now )?(what (should|can|do) i do( now| about it)?|any (advice|tips|ideas)|(can|could) you (please )?help( me)?|help( me)?|what do you think|wetin i go do|what to do|tell me|can you tell|i have a question|be honest|fine|it (is|was) (<degree> )?(gorgeous|beautiful|amazing|awesome|so good|the best)|tell me honestly|i was wondering|so tell me|for example|if you do not mind( me asking)?|if i may ask|out of curiosity|i am curious|just curious|i wonder|quick question|oh (my )?god)( please)?$
