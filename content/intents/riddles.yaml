- id: riddles.ask
  repeatable: true
  negatedIntent: reactions.neverMind
  patterns:
    - tell me a riddle
    - riddle
    - a riddle
    - give me a riddle
    - ask me a riddle
    - do you know any riddles
    - riddle me this
    - another riddle
    - i want a riddle
    - let's do riddles
    - give me a brain teaser
    - give me a puzzle
    - test my brain
    - one more riddle
    - got any riddles
    - riddle please
    - let's play riddles
    - challenge me
    - i love riddles
    - give me a hard riddle
    - an easy riddle
    - ask me a tricky question
    - next riddle
    - puzzle me
    - can you give me something to solve
  replies:
    - text: What has keys but can't open a single door?
      suggestions: [Give me a hint, Tell me the answer]
      followUp:
        choices:
          - keywords: [piano, keyboard]
            replies:
              - Yes! A piano, or a keyboard if you're modern.
          - keywords: [hint, clue, give me a hint, give me a clue, can i have a hint]
            replies:
              - text: Think of something you play.
                followUp:
                  choices:
                    - keywords: [piano, keyboard]
                      replies:
                        - Yes! A piano, or a keyboard if you're modern.
                    - keywords: [give up, tell me, tell me the answer, what is the answer, what is it, another hint]
                      replies:
                        - It's a piano.
                  unsure:
                    - It's a piano.
                  other:
                    - It's a piano.
          - keywords: [give up, tell me, tell me the answer, what is the answer, what is it]
            replies:
              - It's a piano.
        unsure:
          - It's a piano.
        other:
          - text: Think of something you play.
            followUp:
              choices:
                - keywords: [piano, keyboard]
                  replies:
                    - Yes! A piano, or a keyboard if you're modern.
                - keywords: [give up, tell me, tell me the answer, what is the answer, what is it, another hint]
                  replies:
                    - It's a piano.
              unsure:
                - It's a piano.
              other:
                - It's a piano.
    - text: What gets wetter the more it dries?
      suggestions: [Give me a hint, Tell me the answer]
      followUp:
        choices:
          - keywords: [towel]
            replies:
              - A towel, yes! Nicely done.
          - keywords: [hint, clue, give me a hint, give me a clue, can i have a hint]
            replies:
              - text: "Here's a clue: you'd reach for it after a bath."
                followUp:
                  choices:
                    - keywords: [towel]
                      replies:
                        - A towel, yes! Nicely done.
                    - keywords: [give up, tell me, tell me the answer, what is the answer, what is it, another hint]
                      replies:
                        - A towel. It dries you and gets wet doing it.
                  unsure:
                    - A towel. It dries you and gets wet doing it.
                  other:
                    - A towel. It dries you and gets wet doing it.
          - keywords: [give up, tell me, tell me the answer, what is the answer, what is it]
            replies:
              - A towel. It dries you and gets wet doing it.
        unsure:
          - A towel. It dries you and gets wet doing it.
        other:
          - text: "Here's a clue: you'd reach for it after a bath."
            followUp:
              choices:
                - keywords: [towel]
                  replies:
                    - A towel, yes! Nicely done.
                - keywords: [give up, tell me, tell me the answer, what is the answer, what is it, another hint]
                  replies:
                    - A towel. It dries you and gets wet doing it.
              unsure:
                - A towel. It dries you and gets wet doing it.
              other:
                - A towel. It dries you and gets wet doing it.
    - text: What has hands but can't clap?
      suggestions: [Give me a hint, Tell me the answer]
      followUp:
        choices:
          - keywords: [clock, watch]
            replies:
              - A clock! Right on time.
          - keywords: [hint, clue, give me a hint, give me a clue, can i have a hint]
            replies:
              - text: It has a face too. One more guess.
                followUp:
                  choices:
                    - keywords: [clock, watch]
                      replies:
                        - A clock! Right on time.
                    - keywords: [give up, tell me, tell me the answer, what is the answer, what is it, another hint]
                      replies:
                        - It's a clock.
                  unsure:
                    - It's a clock.
                  other:
                    - It's a clock.
          - keywords: [give up, tell me, tell me the answer, what is the answer, what is it]
            replies:
              - It's a clock.
        unsure:
          - It's a clock.
        other:
          - text: It has a face too. One more guess.
            followUp:
              choices:
                - keywords: [clock, watch]
                  replies:
                    - A clock! Right on time.
                - keywords: [give up, tell me, tell me the answer, what is the answer, what is it, another hint]
                  replies:
                    - It's a clock.
              unsure:
                - It's a clock.
              other:
                - It's a clock.
    - text: What has to be broken before you can use it?
      suggestions: [Give me a hint, Tell me the answer]
      followUp:
        choices:
          - keywords: [egg, eggs, coconut]
            replies:
              - You cracked it! I was thinking of an egg.
          - keywords: [hint, clue, give me a hint, give me a clue, can i have a hint]
            replies:
              - text: Think of breakfast and have a go.
                followUp:
                  choices:
                    - keywords: [egg, eggs, coconut]
                      replies:
                        - You cracked it! I was thinking of an egg.
                    - keywords: [give up, tell me, tell me the answer, what is the answer, what is it, another hint]
                      replies:
                        - The answer's an egg. No omelette otherwise.
                  unsure:
                    - The answer's an egg. No omelette otherwise.
                  other:
                    - The answer's an egg. No omelette otherwise.
          - keywords: [give up, tell me, tell me the answer, what is the answer, what is it]
            replies:
              - The answer's an egg. No omelette otherwise.
        unsure:
          - The answer's an egg. No omelette otherwise.
        other:
          - text: Think of breakfast and have a go.
            followUp:
              choices:
                - keywords: [egg, eggs, coconut]
                  replies:
                    - You cracked it! I was thinking of an egg.
                - keywords: [give up, tell me, tell me the answer, what is the answer, what is it, another hint]
                  replies:
                    - The answer's an egg. No omelette otherwise.
              unsure:
                - The answer's an egg. No omelette otherwise.
              other:
                - The answer's an egg. No omelette otherwise.
    - text: What goes up but never comes down?
      suggestions: [Give me a hint, Tell me the answer]
      followUp:
        choices:
          - keywords: [age]
            replies:
              - Your age, yes. Sorry to bring it up.
          - keywords: [hint, clue, give me a hint, give me a clue, can i have a hint]
            replies:
              - text: The one I mean goes up once a year.
                followUp:
                  choices:
                    - keywords: [age]
                      replies:
                        - Your age, yes. Sorry to bring it up.
                    - keywords: [give up, tell me, tell me the answer, what is the answer, what is it, another hint]
                      replies:
                        - It's your age, I'm sorry to say.
                  unsure:
                    - It's your age, I'm sorry to say.
                  other:
                    - It's your age, I'm sorry to say.
          - keywords: [give up, tell me, tell me the answer, what is the answer, what is it]
            replies:
              - It's your age, I'm sorry to say.
        unsure:
          - It's your age, I'm sorry to say.
        other:
          - text: The one I mean goes up once a year.
            followUp:
              choices:
                - keywords: [age]
                  replies:
                    - Your age, yes. Sorry to bring it up.
                - keywords: [give up, tell me, tell me the answer, what is the answer, what is it, another hint]
                  replies:
                    - It's your age, I'm sorry to say.
              unsure:
                - It's your age, I'm sorry to say.
              other:
                - It's your age, I'm sorry to say.
    - text: What has a neck but no head?
      suggestions: [Give me a hint, Tell me the answer]
      followUp:
        choices:
          - keywords: [bottle, shirt]
            replies:
              - That works! Mine was a bottle.
          - keywords: [hint, clue, give me a hint, give me a clue, can i have a hint]
            replies:
              - text: The thing I mean often wears a cap.
                followUp:
                  choices:
                    - keywords: [bottle, shirt]
                      replies:
                        - That works! Mine was a bottle.
                    - keywords: [give up, tell me, tell me the answer, what is the answer, what is it, another hint]
                      replies:
                        - I was thinking of a bottle.
                  unsure:
                    - I was thinking of a bottle.
                  other:
                    - I was thinking of a bottle.
          - keywords: [give up, tell me, tell me the answer, what is the answer, what is it]
            replies:
              - I was thinking of a bottle.
        unsure:
          - I was thinking of a bottle.
        other:
          - text: The thing I mean often wears a cap.
            followUp:
              choices:
                - keywords: [bottle, shirt]
                  replies:
                    - That works! Mine was a bottle.
                - keywords: [give up, tell me, tell me the answer, what is the answer, what is it, another hint]
                  replies:
                    - I was thinking of a bottle.
              unsure:
                - I was thinking of a bottle.
              other:
                - I was thinking of a bottle.
    - text: The more of them you take, the more you leave behind. What are they?
      suggestions: [Give me a hint, Tell me the answer]
      followUp:
        choices:
          - keywords: [footsteps, steps, footprints]
            replies:
              - Footsteps! You got there.
          - keywords: [hint, clue, give me a hint, give me a clue, can i have a hint]
            replies:
              - text: Go for a walk on the sand and think about it.
                followUp:
                  choices:
                    - keywords: [footsteps, steps, footprints]
                      replies:
                        - Footsteps! You got there.
                    - keywords: [give up, tell me, tell me the answer, what is the answer, what is it, another hint]
                      replies:
                        - They're footsteps.
                  unsure:
                    - They're footsteps.
                  other:
                    - They're footsteps.
          - keywords: [give up, tell me, tell me the answer, what is the answer, what is it]
            replies:
              - They're footsteps.
        unsure:
          - They're footsteps.
        other:
          - text: Go for a walk on the sand and think about it.
            followUp:
              choices:
                - keywords: [footsteps, steps, footprints]
                  replies:
                    - Footsteps! You got there.
                - keywords: [give up, tell me, tell me the answer, what is the answer, what is it, another hint]
                  replies:
                    - They're footsteps.
              unsure:
                - They're footsteps.
              other:
                - They're footsteps.
    - text: What has many teeth but never bites?
      suggestions: [Give me a hint, Tell me the answer]
      followUp:
        choices:
          - keywords: [comb, zip, zipper, saw]
            replies:
              - Yes, that fits! I had a comb in mind.
          - keywords: [hint, clue, give me a hint, give me a clue, can i have a hint]
            replies:
              - text: "A clue, then: you might use it on your hair."
                followUp:
                  choices:
                    - keywords: [comb, zip, zipper, saw]
                      replies:
                        - Yes, that fits! I had a comb in mind.
                    - keywords: [give up, tell me, tell me the answer, what is the answer, what is it, another hint]
                      replies:
                        - It was a comb all along.
                  unsure:
                    - It was a comb all along.
                  other:
                    - It was a comb all along.
          - keywords: [give up, tell me, tell me the answer, what is the answer, what is it]
            replies:
              - It was a comb all along.
        unsure:
          - It was a comb all along.
        other:
          - text: "A clue, then: you might use it on your hair."
            followUp:
              choices:
                - keywords: [comb, zip, zipper, saw]
                  replies:
                    - Yes, that fits! I had a comb in mind.
                - keywords: [give up, tell me, tell me the answer, what is the answer, what is it, another hint]
                  replies:
                    - It was a comb all along.
              unsure:
                - It was a comb all along.
              other:
                - It was a comb all along.
    - text: What belongs to you, but other people use it more?
      suggestions: [Give me a hint, Tell me the answer]
      followUp:
        choices:
          - keywords: [name]
            replies:
              - Your name, exactly.
          - keywords: [hint, clue, give me a hint, give me a clue, can i have a hint]
            replies:
              - text: Think of something you were given as a baby.
                followUp:
                  choices:
                    - keywords: [name]
                      replies:
                        - Your name, exactly.
                    - keywords: [give up, tell me, tell me the answer, what is the answer, what is it, another hint]
                      replies:
                        - The answer is your name. You hardly ever say it yourself.
                  unsure:
                    - The answer is your name. You hardly ever say it yourself.
                  other:
                    - The answer is your name. You hardly ever say it yourself.
          - keywords: [give up, tell me, tell me the answer, what is the answer, what is it]
            replies:
              - The answer is your name. You hardly ever say it yourself.
        unsure:
          - The answer is your name. You hardly ever say it yourself.
        other:
          - text: Think of something you were given as a baby.
            followUp:
              choices:
                - keywords: [name]
                  replies:
                    - Your name, exactly.
                - keywords: [give up, tell me, tell me the answer, what is the answer, what is it, another hint]
                  replies:
                    - The answer is your name. You hardly ever say it yourself.
              unsure:
                - The answer is your name. You hardly ever say it yourself.
              other:
                - The answer is your name. You hardly ever say it yourself.
    - text: What has one eye but can't see?
      suggestions: [Give me a hint, Tell me the answer]
      followUp:
        choices:
          - keywords: [needle, storm, hurricane]
            replies:
              - Sharp! I was thinking of a needle.
          - keywords: [hint, clue, give me a hint, give me a clue, can i have a hint]
            replies:
              - text: Keep thinking. A tailor would know.
                followUp:
                  choices:
                    - keywords: [needle, storm, hurricane]
                      replies:
                        - Sharp! I was thinking of a needle.
                    - keywords: [give up, tell me, tell me the answer, what is the answer, what is it, another hint]
                      replies:
                        - It's a needle, with an eye for the thread.
                  unsure:
                    - It's a needle, with an eye for the thread.
                  other:
                    - It's a needle, with an eye for the thread.
          - keywords: [give up, tell me, tell me the answer, what is the answer, what is it]
            replies:
              - It's a needle, with an eye for the thread.
        unsure:
          - It's a needle, with an eye for the thread.
        other:
          - text: Keep thinking. A tailor would know.
            followUp:
              choices:
                - keywords: [needle, storm, hurricane]
                  replies:
                    - Sharp! I was thinking of a needle.
                - keywords: [give up, tell me, tell me the answer, what is the answer, what is it, another hint]
                  replies:
                    - It's a needle, with an eye for the thread.
              unsure:
                - It's a needle, with an eye for the thread.
              other:
                - It's a needle, with an eye for the thread.
    - text: What can you catch but never throw?
      suggestions: [Give me a hint, Tell me the answer]
      followUp:
        choices:
          - keywords: [cold, flu, fever, cough]
            replies:
              - A cold, yes. Bless you.
          - keywords: [hint, clue, give me a hint, give me a clue, can i have a hint]
            replies:
              - text: The one I mean comes with sneezing.
                followUp:
                  choices:
                    - keywords: [cold, flu, fever, cough]
                      replies:
                        - A cold, yes. Bless you.
                    - keywords: [give up, tell me, tell me the answer, what is the answer, what is it, another hint]
                      replies:
                        - The answer is a cold. May you never catch it.
                  unsure:
                    - The answer is a cold. May you never catch it.
                  other:
                    - The answer is a cold. May you never catch it.
          - keywords: [give up, tell me, tell me the answer, what is the answer, what is it]
            replies:
              - The answer is a cold. May you never catch it.
        unsure:
          - The answer is a cold. May you never catch it.
        other:
          - text: The one I mean comes with sneezing.
            followUp:
              choices:
                - keywords: [cold, flu, fever, cough]
                  replies:
                    - A cold, yes. Bless you.
                - keywords: [give up, tell me, tell me the answer, what is the answer, what is it, another hint]
                  replies:
                    - The answer is a cold. May you never catch it.
              unsure:
                - The answer is a cold. May you never catch it.
              other:
                - The answer is a cold. May you never catch it.
    - text: What's full of holes but still holds water?
      suggestions: [Give me a hint, Tell me the answer]
      followUp:
        choices:
          - keywords: [sponge]
            replies:
              - A sponge! You soaked that up.
          - keywords: [hint, clue, give me a hint, give me a clue, can i have a hint]
            replies:
              - text: Try looking beside the sink.
                followUp:
                  choices:
                    - keywords: [sponge]
                      replies:
                        - A sponge! You soaked that up.
                    - keywords: [give up, tell me, tell me the answer, what is the answer, what is it, another hint]
                      replies:
                        - I had a sponge in mind.
                  unsure:
                    - I had a sponge in mind.
                  other:
                    - I had a sponge in mind.
          - keywords: [give up, tell me, tell me the answer, what is the answer, what is it]
            replies:
              - I had a sponge in mind.
        unsure:
          - I had a sponge in mind.
        other:
          - text: Try looking beside the sink.
            followUp:
              choices:
                - keywords: [sponge]
                  replies:
                    - A sponge! You soaked that up.
                - keywords: [give up, tell me, tell me the answer, what is the answer, what is it, another hint]
                  replies:
                    - I had a sponge in mind.
              unsure:
                - I had a sponge in mind.
              other:
                - I had a sponge in mind.
    - text: What travels round the world while staying in one corner?
      suggestions: [Give me a hint, Tell me the answer]
      followUp:
        choices:
          - keywords: [stamp]
            replies:
              - A stamp! First class answer.
          - keywords: [hint, clue, give me a hint, give me a clue, can i have a hint]
            replies:
              - text: "Here's a nudge: the corner belongs to an envelope."
                followUp:
                  choices:
                    - keywords: [stamp]
                      replies:
                        - A stamp! First class answer.
                    - keywords: [give up, tell me, tell me the answer, what is the answer, what is it, another hint]
                      replies:
                        - It's a postage stamp.
                  unsure:
                    - It's a postage stamp.
                  other:
                    - It's a postage stamp.
          - keywords: [give up, tell me, tell me the answer, what is the answer, what is it]
            replies:
              - It's a postage stamp.
        unsure:
          - It's a postage stamp.
        other:
          - text: "Here's a nudge: the corner belongs to an envelope."
            followUp:
              choices:
                - keywords: [stamp]
                  replies:
                    - A stamp! First class answer.
                - keywords: [give up, tell me, tell me the answer, what is the answer, what is it, another hint]
                  replies:
                    - It's a postage stamp.
              unsure:
                - It's a postage stamp.
              other:
                - It's a postage stamp.
    - text: I'm tall when I'm young and short when I'm old. What am I?
      suggestions: [Give me a hint, Tell me the answer]
      followUp:
        choices:
          - keywords: [candle, pencil]
            replies:
              - Yes! A candle or a pencil, either will do.
          - keywords: [hint, clue, give me a hint, give me a clue, can i have a hint]
            replies:
              - text: "One clue: I'm handy in a power cut."
                followUp:
                  choices:
                    - keywords: [candle, pencil]
                      replies:
                        - Yes! A candle or a pencil, either will do.
                    - keywords: [give up, tell me, tell me the answer, what is the answer, what is it, another hint]
                      replies:
                        - I'm a candle, burning down as I age.
                  unsure:
                    - I'm a candle, burning down as I age.
                  other:
                    - I'm a candle, burning down as I age.
          - keywords: [give up, tell me, tell me the answer, what is the answer, what is it]
            replies:
              - I'm a candle, burning down as I age.
        unsure:
          - I'm a candle, burning down as I age.
        other:
          - text: "One clue: I'm handy in a power cut."
            followUp:
              choices:
                - keywords: [candle, pencil]
                  replies:
                    - Yes! A candle or a pencil, either will do.
                - keywords: [give up, tell me, tell me the answer, what is the answer, what is it, another hint]
                  replies:
                    - I'm a candle, burning down as I age.
              unsure:
                - I'm a candle, burning down as I age.
              other:
                - I'm a candle, burning down as I age.
    - text: What follows you all day in the sun and leaves you in the dark?
      suggestions: [Give me a hint, Tell me the answer]
      followUp:
        choices:
          - keywords: [shadow]
            replies:
              - Your shadow, without a doubt.
          - keywords: [hint, clue, give me a hint, give me a clue, can i have a hint]
            replies:
              - text: Try looking at the ground behind you.
                followUp:
                  choices:
                    - keywords: [shadow]
                      replies:
                        - Your shadow, without a doubt.
                    - keywords: [give up, tell me, tell me the answer, what is the answer, what is it, another hint]
                      replies:
                        - It's your shadow.
                  unsure:
                    - It's your shadow.
                  other:
                    - It's your shadow.
          - keywords: [give up, tell me, tell me the answer, what is the answer, what is it]
            replies:
              - It's your shadow.
        unsure:
          - It's your shadow.
        other:
          - text: Try looking at the ground behind you.
            followUp:
              choices:
                - keywords: [shadow]
                  replies:
                    - Your shadow, without a doubt.
                - keywords: [give up, tell me, tell me the answer, what is the answer, what is it, another hint]
                  replies:
                    - It's your shadow.
              unsure:
                - It's your shadow.
              other:
                - It's your shadow.
    - text: What breaks as soon as you say its name?
      suggestions: [Give me a hint, Tell me the answer]
      followUp:
        choices:
          - keywords: [silence, quiet]
            replies:
              - Silence! And now we've both broken it.
          - keywords: [hint, clue, give me a hint, give me a clue, can i have a hint]
            replies:
              - text: Keep thinking. Libraries are fond of it.
                followUp:
                  choices:
                    - keywords: [silence, quiet]
                      replies:
                        - Silence! And now we've both broken it.
                    - keywords: [give up, tell me, tell me the answer, what is the answer, what is it, another hint]
                      replies:
                        - The answer is silence.
                  unsure:
                    - The answer is silence.
                  other:
                    - The answer is silence.
          - keywords: [give up, tell me, tell me the answer, what is the answer, what is it]
            replies:
              - The answer is silence.
        unsure:
          - The answer is silence.
        other:
          - text: Keep thinking. Libraries are fond of it.
            followUp:
              choices:
                - keywords: [silence, quiet]
                  replies:
                    - Silence! And now we've both broken it.
                - keywords: [give up, tell me, tell me the answer, what is the answer, what is it, another hint]
                  replies:
                    - The answer is silence.
              unsure:
                - The answer is silence.
              other:
                - The answer is silence.
    - text: What has cities but no houses, and rivers but no water?
      suggestions: [Give me a hint, Tell me the answer]
      followUp:
        choices:
          - keywords: [map, atlas, globe]
            replies:
              - A map! You found your way.
          - keywords: [hint, clue, give me a hint, give me a clue, can i have a hint]
            replies:
              - text: Think of what you'd open when you're lost.
                followUp:
                  choices:
                    - keywords: [map, atlas, globe]
                      replies:
                        - A map! You found your way.
                    - keywords: [give up, tell me, tell me the answer, what is the answer, what is it, another hint]
                      replies:
                        - I was describing a map.
                  unsure:
                    - I was describing a map.
                  other:
                    - I was describing a map.
          - keywords: [give up, tell me, tell me the answer, what is the answer, what is it]
            replies:
              - I was describing a map.
        unsure:
          - I was describing a map.
        other:
          - text: Think of what you'd open when you're lost.
            followUp:
              choices:
                - keywords: [map, atlas, globe]
                  replies:
                    - A map! You found your way.
                - keywords: [give up, tell me, tell me the answer, what is the answer, what is it, another hint]
                  replies:
                    - I was describing a map.
              unsure:
                - I was describing a map.
              other:
                - I was describing a map.
    - text: What gets bigger the more you take out of it?
      suggestions: [Give me a hint, Tell me the answer]
      followUp:
        choices:
          - keywords: [hole, pit]
            replies:
              - A hole, yes! Well dug.
          - keywords: [hint, clue, give me a hint, give me a clue, can i have a hint]
            replies:
              - text: Think of what a spade makes.
                followUp:
                  choices:
                    - keywords: [hole, pit]
                      replies:
                        - A hole, yes! Well dug.
                    - keywords: [give up, tell me, tell me the answer, what is the answer, what is it, another hint]
                      replies:
                        - It's a hole. Keep digging and it grows.
                  unsure:
                    - It's a hole. Keep digging and it grows.
                  other:
                    - It's a hole. Keep digging and it grows.
          - keywords: [give up, tell me, tell me the answer, what is the answer, what is it]
            replies:
              - It's a hole. Keep digging and it grows.
        unsure:
          - It's a hole. Keep digging and it grows.
        other:
          - text: Think of what a spade makes.
            followUp:
              choices:
                - keywords: [hole, pit]
                  replies:
                    - A hole, yes! Well dug.
                - keywords: [give up, tell me, tell me the answer, what is the answer, what is it, another hint]
                  replies:
                    - It's a hole. Keep digging and it grows.
              unsure:
                - It's a hole. Keep digging and it grows.
              other:
                - It's a hole. Keep digging and it grows.
    - text: What is always coming but never arrives?
      suggestions: [Give me a hint, Tell me the answer]
      followUp:
        choices:
          - keywords: [tomorrow, future]
            replies:
              - Tomorrow, yes. The day everyone starts exercising.
          - keywords: [hint, clue, give me a hint, give me a clue, can i have a hint]
            replies:
              - text: The thing I mean is only ever a day away.
                followUp:
                  choices:
                    - keywords: [tomorrow, future]
                      replies:
                        - Tomorrow, yes. The day everyone starts exercising.
                    - keywords: [give up, tell me, tell me the answer, what is the answer, what is it, another hint]
                      replies:
                        - It's tomorrow. By the time it gets here, it's today.
                  unsure:
                    - It's tomorrow. By the time it gets here, it's today.
                  other:
                    - It's tomorrow. By the time it gets here, it's today.
          - keywords: [give up, tell me, tell me the answer, what is the answer, what is it]
            replies:
              - It's tomorrow. By the time it gets here, it's today.
        unsure:
          - It's tomorrow. By the time it gets here, it's today.
        other:
          - text: The thing I mean is only ever a day away.
            followUp:
              choices:
                - keywords: [tomorrow, future]
                  replies:
                    - Tomorrow, yes. The day everyone starts exercising.
                - keywords: [give up, tell me, tell me the answer, what is the answer, what is it, another hint]
                  replies:
                    - It's tomorrow. By the time it gets here, it's today.
              unsure:
                - It's tomorrow. By the time it gets here, it's today.
              other:
                - It's tomorrow. By the time it gets here, it's today.
    - text: What runs but never walks, and has a bed but never sleeps?
      suggestions: [Give me a hint, Tell me the answer]
      followUp:
        choices:
          - keywords: [river, stream, water]
            replies:
              - A river! That flowed nicely.
          - keywords: [hint, clue, give me a hint, give me a clue, can i have a hint]
            replies:
              - text: Keep going. It has a mouth and two banks as well.
                followUp:
                  choices:
                    - keywords: [river, stream, water]
                      replies:
                        - A river! That flowed nicely.
                    - keywords: [give up, tell me, tell me the answer, what is the answer, what is it, another hint]
                      replies:
                        - The answer's a river.
                  unsure:
                    - The answer's a river.
                  other:
                    - The answer's a river.
          - keywords: [give up, tell me, tell me the answer, what is the answer, what is it]
            replies:
              - The answer's a river.
        unsure:
          - The answer's a river.
        other:
          - text: Keep going. It has a mouth and two banks as well.
            followUp:
              choices:
                - keywords: [river, stream, water]
                  replies:
                    - A river! That flowed nicely.
                - keywords: [give up, tell me, tell me the answer, what is the answer, what is it, another hint]
                  replies:
                    - The answer's a river.
              unsure:
                - The answer's a river.
              other:
                - The answer's a river.
    - text: What has four legs but can't walk?
      suggestions: [Give me a hint, Tell me the answer]
      followUp:
        choices:
          - keywords: [table, chair, bed, stool, desk]
            replies:
              - That'll do! I was picturing a table.
          - keywords: [hint, clue, give me a hint, give me a clue, can i have a hint]
            replies:
              - text: "A clue: you might eat your dinner at it."
                followUp:
                  choices:
                    - keywords: [table, chair, bed, stool, desk]
                      replies:
                        - That'll do! I was picturing a table.
                    - keywords: [give up, tell me, tell me the answer, what is the answer, what is it, another hint]
                      replies:
                        - I was thinking of a table.
                  unsure:
                    - I was thinking of a table.
                  other:
                    - I was thinking of a table.
          - keywords: [give up, tell me, tell me the answer, what is the answer, what is it]
            replies:
              - I was thinking of a table.
        unsure:
          - I was thinking of a table.
        other:
          - text: "A clue: you might eat your dinner at it."
            followUp:
              choices:
                - keywords: [table, chair, bed, stool, desk]
                  replies:
                    - That'll do! I was picturing a table.
                - keywords: [give up, tell me, tell me the answer, what is the answer, what is it, another hint]
                  replies:
                    - I was thinking of a table.
              unsure:
                - I was thinking of a table.
              other:
                - I was thinking of a table.
    - text: What answers in every language but never speaks first?
      suggestions: [Give me a hint, Tell me the answer]
      followUp:
        choices:
          - keywords: [echo]
            replies:
              - An echo! An echo!
          - keywords: [hint, clue, give me a hint, give me a clue, can i have a hint]
            replies:
              - text: Shout in a cave and you'll meet the one I mean.
                followUp:
                  choices:
                    - keywords: [echo]
                      replies:
                        - An echo! An echo!
                    - keywords: [give up, tell me, tell me the answer, what is the answer, what is it, another hint]
                      replies:
                        - It's an echo.
                  unsure:
                    - It's an echo.
                  other:
                    - It's an echo.
          - keywords: [give up, tell me, tell me the answer, what is the answer, what is it]
            replies:
              - It's an echo.
        unsure:
          - It's an echo.
        other:
          - text: Shout in a cave and you'll meet the one I mean.
            followUp:
              choices:
                - keywords: [echo]
                  replies:
                    - An echo! An echo!
                - keywords: [give up, tell me, tell me the answer, what is the answer, what is it, another hint]
                  replies:
                    - It's an echo.
              unsure:
                - It's an echo.
              other:
                - It's an echo.
    - text: What has a head and a tail but no body?
      suggestions: [Give me a hint, Tell me the answer]
      followUp:
        choices:
          - keywords: [coin, money]
            replies:
              - A coin! Right on the money.
          - keywords: [hint, clue, give me a hint, give me a clue, can i have a hint]
            replies:
              - text: Keep thinking. There may be one in your pocket.
                followUp:
                  choices:
                    - keywords: [coin, money]
                      replies:
                        - A coin! Right on the money.
                    - keywords: [give up, tell me, tell me the answer, what is the answer, what is it, another hint]
                      replies:
                        - It's a coin, as in heads or tails.
                  unsure:
                    - It's a coin, as in heads or tails.
                  other:
                    - It's a coin, as in heads or tails.
          - keywords: [give up, tell me, tell me the answer, what is the answer, what is it]
            replies:
              - It's a coin, as in heads or tails.
        unsure:
          - It's a coin, as in heads or tails.
        other:
          - text: Keep thinking. There may be one in your pocket.
            followUp:
              choices:
                - keywords: [coin, money]
                  replies:
                    - A coin! Right on the money.
                - keywords: [give up, tell me, tell me the answer, what is the answer, what is it, another hint]
                  replies:
                    - It's a coin, as in heads or tails.
              unsure:
                - It's a coin, as in heads or tails.
              other:
                - It's a coin, as in heads or tails.
    - text: What goes up when the rain comes down?
      suggestions: [Give me a hint, Tell me the answer]
      followUp:
        choices:
          - keywords: [umbrella, umbrellas]
            replies:
              - An umbrella! You had that covered.
          - keywords: [hint, clue, give me a hint, give me a clue, can i have a hint]
            replies:
              - text: Think of something you hold over your head.
                followUp:
                  choices:
                    - keywords: [umbrella, umbrellas]
                      replies:
                        - An umbrella! You had that covered.
                    - keywords: [give up, tell me, tell me the answer, what is the answer, what is it, another hint]
                      replies:
                        - The answer is an umbrella.
                  unsure:
                    - The answer is an umbrella.
                  other:
                    - The answer is an umbrella.
          - keywords: [give up, tell me, tell me the answer, what is the answer, what is it]
            replies:
              - The answer is an umbrella.
        unsure:
          - The answer is an umbrella.
        other:
          - text: Think of something you hold over your head.
            followUp:
              choices:
                - keywords: [umbrella, umbrellas]
                  replies:
                    - An umbrella! You had that covered.
                - keywords: [give up, tell me, tell me the answer, what is the answer, what is it, another hint]
                  replies:
                    - The answer is an umbrella.
              unsure:
                - The answer is an umbrella.
              other:
                - The answer is an umbrella.
    - text: What has a thumb and four fingers but isn't alive?
      suggestions: [Give me a hint, Tell me the answer]
      followUp:
        choices:
          - keywords: [glove, gloves]
            replies:
              - A glove! A perfect fit.
          - keywords: [hint, clue, give me a hint, give me a clue, can i have a hint]
            replies:
              - text: "Here's a clue: it's sold in pairs."
                followUp:
                  choices:
                    - keywords: [glove, gloves]
                      replies:
                        - A glove! A perfect fit.
                    - keywords: [give up, tell me, tell me the answer, what is the answer, what is it, another hint]
                      replies:
                        - It was a glove.
                  unsure:
                    - It was a glove.
                  other:
                    - It was a glove.
          - keywords: [give up, tell me, tell me the answer, what is the answer, what is it]
            replies:
              - It was a glove.
        unsure:
          - It was a glove.
        other:
          - text: "Here's a clue: it's sold in pairs."
            followUp:
              choices:
                - keywords: [glove, gloves]
                  replies:
                    - A glove! A perfect fit.
                - keywords: [give up, tell me, tell me the answer, what is the answer, what is it, another hint]
                  replies:
                    - It was a glove.
              unsure:
                - It was a glove.
              other:
                - It was a glove.
    - text: How many months of the year have 28 days?
      suggestions: [Give me a hint, Tell me the answer]
      followUp:
        choices:
          - keywords: [all, twelve, "12", every]
            replies:
              - All twelve! You didn't fall for it.
          - keywords: [hint, clue, give me a hint, give me a clue, can i have a hint]
            replies:
              - text: Careful now. I didn't say only 28.
                followUp:
                  choices:
                    - keywords: [all, twelve, "12", every]
                      replies:
                        - All twelve! You didn't fall for it.
                    - keywords: [give up, tell me, tell me the answer, what is the answer, what is it, another hint]
                      replies:
                        - All twelve of them. Most just carry on afterwards.
                  unsure:
                    - All twelve of them. Most just carry on afterwards.
                  other:
                    - All twelve of them. Most just carry on afterwards.
          - keywords: [give up, tell me, tell me the answer, what is the answer, what is it]
            replies:
              - All twelve of them. Most just carry on afterwards.
        unsure:
          - All twelve of them. Most just carry on afterwards.
        other:
          - text: Careful now. I didn't say only 28.
            followUp:
              choices:
                - keywords: [all, twelve, "12", every]
                  replies:
                    - All twelve! You didn't fall for it.
                - keywords: [give up, tell me, tell me the answer, what is the answer, what is it, another hint]
                  replies:
                    - All twelve of them. Most just carry on afterwards.
              unsure:
                - All twelve of them. Most just carry on afterwards.
              other:
                - All twelve of them. Most just carry on afterwards.
    - text: What can fill a room without taking up any space?
      suggestions: [Give me a hint, Tell me the answer]
      followUp:
        choices:
          - keywords: [light, sound, music, darkness, smell]
            replies:
              - That works! My answer was light.
          - keywords: [hint, clue, give me a hint, give me a clue, can i have a hint]
            replies:
              - text: The one I mean arrives when you press a switch.
                followUp:
                  choices:
                    - keywords: [light, sound, music, darkness, smell]
                      replies:
                        - That works! My answer was light.
                    - keywords: [give up, tell me, tell me the answer, what is the answer, what is it, another hint]
                      replies:
                        - My answer is light.
                  unsure:
                    - My answer is light.
                  other:
                    - My answer is light.
          - keywords: [give up, tell me, tell me the answer, what is the answer, what is it]
            replies:
              - My answer is light.
        unsure:
          - My answer is light.
        other:
          - text: The one I mean arrives when you press a switch.
            followUp:
              choices:
                - keywords: [light, sound, music, darkness, smell]
                  replies:
                    - That works! My answer was light.
                - keywords: [give up, tell me, tell me the answer, what is the answer, what is it, another hint]
                  replies:
                    - My answer is light.
              unsure:
                - My answer is light.
              other:
                - My answer is light.
    - text: Ada's mother has four children. Three are called North, South and East. Who is the fourth?
      suggestions: [Give me a hint, Tell me the answer]
      followUp:
        choices:
          - keywords: [ada]
            replies:
              - Ada, of course. You were paying attention.
          - keywords: [hint, clue, give me a hint, give me a clue, can i have a hint]
            replies:
              - text: Read it again, starting with the very first word.
                followUp:
                  choices:
                    - keywords: [ada]
                      replies:
                        - Ada, of course. You were paying attention.
                    - keywords: [give up, tell me, tell me the answer, what is the answer, what is it, another hint]
                      replies:
                        - It's Ada. It was her mother all along.
                  unsure:
                    - It's Ada. It was her mother all along.
                  other:
                    - It's Ada. It was her mother all along.
          - keywords: [give up, tell me, tell me the answer, what is the answer, what is it]
            replies:
              - It's Ada. It was her mother all along.
        unsure:
          - It's Ada. It was her mother all along.
        other:
          - text: Read it again, starting with the very first word.
            followUp:
              choices:
                - keywords: [ada]
                  replies:
                    - Ada, of course. You were paying attention.
                - keywords: [give up, tell me, tell me the answer, what is the answer, what is it, another hint]
                  replies:
                    - It's Ada. It was her mother all along.
              unsure:
                - It's Ada. It was her mother all along.
              other:
                - It's Ada. It was her mother all along.
    - text: You overtake the runner in second place. What place are you in now?
      suggestions: [Give me a hint, Tell me the answer]
      followUp:
        choices:
          - keywords: [second, 2nd, "2"]
            replies:
              - Second! It's so tempting to say first.
          - keywords: [hint, clue, give me a hint, give me a clue, can i have a hint]
            replies:
              - text: Think about whose place you just took.
                followUp:
                  choices:
                    - keywords: [second, 2nd, "2"]
                      replies:
                        - Second! It's so tempting to say first.
                    - keywords: [give up, tell me, tell me the answer, what is the answer, what is it, another hint]
                      replies:
                        - Second. The leader is still ahead of you.
                  unsure:
                    - Second. The leader is still ahead of you.
                  other:
                    - Second. The leader is still ahead of you.
          - keywords: [give up, tell me, tell me the answer, what is the answer, what is it]
            replies:
              - Second. The leader is still ahead of you.
        unsure:
          - Second. The leader is still ahead of you.
        other:
          - text: Think about whose place you just took.
            followUp:
              choices:
                - keywords: [second, 2nd, "2"]
                  replies:
                    - Second! It's so tempting to say first.
                - keywords: [give up, tell me, tell me the answer, what is the answer, what is it, another hint]
                  replies:
                    - Second. The leader is still ahead of you.
              unsure:
                - Second. The leader is still ahead of you.
              other:
                - Second. The leader is still ahead of you.
    - text: What can you keep only after giving it to someone?
      suggestions: [Give me a hint, Tell me the answer]
      followUp:
        choices:
          - keywords: [word, promise]
            replies:
              - Your word, yes. Well kept.
          - keywords: [hint, clue, give me a hint, give me a clue, can i have a hint]
            replies:
              - text: "A nudge for you: it's a bad thing to break."
                followUp:
                  choices:
                    - keywords: [word, promise]
                      replies:
                        - Your word, yes. Well kept.
                    - keywords: [give up, tell me, tell me the answer, what is the answer, what is it, another hint]
                      replies:
                        - It's your word. You give it, then you keep it.
                  unsure:
                    - It's your word. You give it, then you keep it.
                  other:
                    - It's your word. You give it, then you keep it.
          - keywords: [give up, tell me, tell me the answer, what is the answer, what is it]
            replies:
              - It's your word. You give it, then you keep it.
        unsure:
          - It's your word. You give it, then you keep it.
        other:
          - text: "A nudge for you: it's a bad thing to break."
            followUp:
              choices:
                - keywords: [word, promise]
                  replies:
                    - Your word, yes. Well kept.
                - keywords: [give up, tell me, tell me the answer, what is the answer, what is it, another hint]
                  replies:
                    - It's your word. You give it, then you keep it.
              unsure:
                - It's your word. You give it, then you keep it.
              other:
                - It's your word. You give it, then you keep it.
    - text: What has a spine and plenty of leaves, but isn't a plant or an animal?
      suggestions: [Give me a hint, Tell me the answer]
      followUp:
        choices:
          - keywords: [book, notebook]
            replies:
              - A book! You read my mind.
          - keywords: [hint, clue, give me a hint, give me a clue, can i have a hint]
            replies:
              - text: Try looking on a shelf.
                followUp:
                  choices:
                    - keywords: [book, notebook]
                      replies:
                        - A book! You read my mind.
                    - keywords: [give up, tell me, tell me the answer, what is the answer, what is it, another hint]
                      replies:
                        - It's a book, and the leaves are its pages.
                  unsure:
                    - It's a book, and the leaves are its pages.
                  other:
                    - It's a book, and the leaves are its pages.
          - keywords: [give up, tell me, tell me the answer, what is the answer, what is it]
            replies:
              - It's a book, and the leaves are its pages.
        unsure:
          - It's a book, and the leaves are its pages.
        other:
          - text: Try looking on a shelf.
            followUp:
              choices:
                - keywords: [book, notebook]
                  replies:
                    - A book! You read my mind.
                - keywords: [give up, tell me, tell me the answer, what is the answer, what is it, another hint]
                  replies:
                    - It's a book, and the leaves are its pages.
              unsure:
                - It's a book, and the leaves are its pages.
              other:
                - It's a book, and the leaves are its pages.
    - text: Feed me and I grow. Give me water and I die. What am I?
      suggestions: [Give me a hint, Tell me the answer]
      followUp:
        choices:
          - keywords: [fire, flame]
            replies:
              - Fire! You're blazing.
          - keywords: [hint, clue, give me a hint, give me a clue, can i have a hint]
            replies:
              - text: "One more clue: I'm too hot to hold."
                followUp:
                  choices:
                    - keywords: [fire, flame]
                      replies:
                        - Fire! You're blazing.
                    - keywords: [give up, tell me, tell me the answer, what is the answer, what is it, another hint]
                      replies:
                        - The answer is fire.
                  unsure:
                    - The answer is fire.
                  other:
                    - The answer is fire.
          - keywords: [give up, tell me, tell me the answer, what is the answer, what is it]
            replies:
              - The answer is fire.
        unsure:
          - The answer is fire.
        other:
          - text: "One more clue: I'm too hot to hold."
            followUp:
              choices:
                - keywords: [fire, flame]
                  replies:
                    - Fire! You're blazing.
                - keywords: [give up, tell me, tell me the answer, what is the answer, what is it, another hint]
                  replies:
                    - The answer is fire.
              unsure:
                - The answer is fire.
              other:
                - The answer is fire.

- id: riddles.hint
  patterns:
    - give me a hint
    - tell me the answer
    - hint
    - a clue please
    - what's the answer
    - what was the answer
    - reveal the answer
    - i need a clue
    - another hint
    - what is the solution to the riddle
    - can i have a hint
    - show me the answer
    - was my guess right
    - am i close
  replies:
    - text: I've lost my place, sorry. Say "riddle" and I'll set you a fresh one.
      suggestions: [Tell me a riddle]
    - text: I've lost track of which one you mean, sorry. Ask for a new riddle and I'll keep up.
      suggestions: [Tell me a riddle]
    - text: That one's slipped away from me. We can start another whenever you like.
      suggestions: [Tell me a riddle]

- id: riddles.difficulty
  patterns:
    - that was too easy
    - too easy
    - that riddle was easy
    - that's too hard
    - that riddle is difficult
    - i'm bad at riddles
    - give me a harder one
    - give me an easier one
    - i knew that one
    - i would never have guessed
    - that was a trick question
    - that was tricky
    - easy peasy
    - i'm good at riddles
  replies:
    - text: Every riddle is impossible until it's obvious. Say "riddle" and try your luck again.
      suggestions: [Tell me a riddle]
    - text: They come in all strengths, and I deal them at random. There are plenty more.
      suggestions: [Tell me a riddle]
    - text: Judge me on the next one. I have a whole pile.
      suggestions: [Tell me a riddle]
