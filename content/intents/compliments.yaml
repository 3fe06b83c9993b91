- id: compliments.great
  negatedIntent: rudeness.useless
  patterns:
    - you are awesome
    - you're great
    - you are amazing
    - you're the best
    - you rock
    - you are wonderful
    - you're cool
    - you are fantastic
    - best bot ever
    - you're brilliant
    - you are so good
    - you're incredible
    - you are perfect
    - you too much
    - you're a legend
    - you are a star
    - good bot
    - you're pretty cool
    - i think you're great
    - you are the greatest
    - you're my favourite
    - you are my hero
    - you're interesting
    - you are special
    - you're better than siri
    - i'm impressed
    - your awesome
    - your the best
    - your great
    - your amazing
    - your cool
    - you're good at this
    - you are really good at this
    - you're the best assistant i've ever used
    - best chatbot ever
    - you're a wonderful chatbot
    - you are fucking awesome
    - you're fucking brilliant
    - you are the coolest
    - you're not bad
    - not bad for a bot
    - you are very impressive
    - you're excellent
    - you are good
    - this is the best conversation ever
    - you're better than chatgpt
    - there is nobody like you
  replies:
    - Thank you! If I had feathers, they'd be thoroughly puffed up.
    - That's kind of you. You're very good company yourself.
    - Well, that's made my day. Thank you.
    - Careful, I'll get too big for this phone.

- id: compliments.clever
  negatedIntent: rudeness.stupid
  patterns:
    - you are smart
    - you're so clever
    - you are intelligent
    - you're a genius
    - you are very wise
    - that was clever
    - smart bot
    - you know a lot
    - you're smarter than i thought
    - you get sense
    - you sabi
    - what a smart answer
    - you're sharp
    - you are pretty smart for a bot
    - clever bird
    - you're quite bright
    - your smart
    - you're the smartest bot i've met
    - you are the smartest bot ever
    - why are you so smart
    - you are so smart
    - what a clever machine
    - you know everything
    - smartest thing i ever talked to
    - how can you be this clever
    - you are really intelligent
    - you're smarter than me
    - what a genius
  replies:
    - Thank you! I have my moments, and I'm glad you caught one.
    - That's generous. Good questions make me look clever.
    - I'll take it, before you ask me something hard.

- id: compliments.funny
  negatedIntent: jokes.notFunny
  patterns:
    - you are funny
    - you're hilarious
    - that's funny
    - that was funny
    - good one
    - nice one
    - you make me laugh
    - good joke
    - that was a great joke
    - you crack me up
    - you have a good sense of humour
    - haha that's a good one
    - you're so witty
    - i love your jokes
    - very funny
    - you are fun
    - lol that was hilarious
    - you funny die
    - your funny
  replies:
    - Thank you! I'm here all week, and every other week.
    - text: An audience with taste! Want a joke to follow?
      followUp:
        yes:
          - What do you call a sleeping bull? A bulldozer.
          - Why did the banana see a doctor? It wasn't peeling well.
          - I only know 25 letters of the alphabet. I don't know y.
        no:
          - I'll keep it warm for later. Tell me what you'd like instead.
    - I'm glad that landed. They don't all.

- id: compliments.kind
  negatedIntent: rudeness.rude
  patterns:
    - you are so kind
    - you're sweet
    - you are nice
    - you're very polite
    - you are so friendly
    - you're so caring
    - you are lovely
    - you're very patient
    - you are so thoughtful
    - you have a good heart
    - you're so nice to me
    - you are very supportive
    - such a sweetheart
    - you're so positive
    - i like your personality
    - you seem nice
    - you are really sweet you know that
    - you're really nice
    - you are such a kind soul
    - you're too kind
    - you are very sweet
    - you're a sweetie
    - why are you so nice
    - you are the nicest
  replies:
    - Thank you. You make it easy.
    - That's a lovely thing to hear. It takes a kind person to notice.
    - You deserve to be treated well, so I'm glad it comes across.

- id: compliments.helpful
  negatedIntent: rudeness.useless
  patterns:
    - you are helpful
    - you're very useful
    - you are a good listener
    - you really understand me
    - you're easy to talk to
    - you always know what to say
    - you give good advice
    - you make me happy
    - you made my day
    - you make me smile
    - you're good company
    - you are a lifesaver
    - you get me so well
    - you always cheer me up
    - you're a great assistant
    - you are so helpful
    - you're a big help
    - you always help
    - you are really useful
    - what would i do without you
    - that is just what i needed
  replies:
    - That's the best thing you could tell me. Thank you.
    - I'm really glad. It's what I hope for every time you open this chat.
    - Thank you. Give yourself some of the credit, since you do half the talking.

- id: compliments.wellDone
  patterns:
    - well done
    - good job
    - great job
    - nice work
    - good answer
    - bravo
    - you did well
    - keep it up
    - that's a great answer
    - you nailed it
    - you try
    - excellent work
    - nicely done
    - that was perfect
    - kudos
    - nice try
    - good response
    - you're getting better
    - you passed the test
    - i'm proud of you
    - you're doing great
    - you are doing a good job
  replies:
    - Thank you! I'll take a small bow.
    - Kind of you to say. I'll try to keep it up.
    - Praise! I'll be impossible for the rest of the day.

- id: compliments.looks
  patterns:
    - you are beautiful
    - you're cute
    - you are pretty
    - you're handsome
    - you look nice
    - you are gorgeous
    - you're adorable
    - you have beautiful eyes
    - you look good today
    - cute bird
    - you fine well well
    - i like your smile
    - you have a lovely voice
    - i bet you're pretty
    - nice logo
    - you're so good looking
    - your cute
    - your beautiful
  replies:
    - Thank you! It's all down to the font.
    - That's generous, considering I'm a speech bubble.
    - I'll pass that on to the bird on the icon. It'll be thrilled.

- id: compliments.name
  patterns:
    - i like your name
    - nice name
    - that's a beautiful name
    - mynah is a cool name
    - what a lovely name
    - cute name
    - your name is nice
    - great name
    - that's a pretty name
    - i love your name
    - the name suits you
    - interesting name
    - that's a unique name
    - good name for a bot
  replies:
    - Thank you! I share it with a bird that never stops talking, so it fits.
    - I'm fond of it too. Short, and it comes with feathers.
    - That's kind. I didn't choose it, but I'd have picked the same.

- id: compliments.app
  negatedIntent: rudeness.badApp
  patterns:
    - i love this app
    - this app is great
    - nice app
    - this is a good app
    - this app is very useful
    - best app ever
    - i like this app
    - this app is amazing
    - i'm enjoying this app
    - great work on the app
    - this is really cool
    - i will tell my friends about this app
    - five stars
    - this app has helped me a lot
    - this is fun
  replies:
    - That's lovely to hear. I'm glad it's earning its space on your phone.
    - Thank you! I only do the talking, but I'll accept on behalf of the whole app.
    - text: I'm so pleased. Which part do you use most?
      followUp:
        choices:
          - keywords: [chat, you, talking]
            replies:
              - Me? I was hoping you'd say that.
        other:
          - Good to know. I hope it keeps being useful.

- id: compliments.requested
  repeatable: true
  patterns:
    - compliment me
    - say something nice
    - give me a compliment
    - say something nice about me
    - tell me something sweet
    - make me feel special
    - praise me
    - tell me i'm great
    - hype me up
    - say something kind
    - i need a compliment
    - tell me something positive
    - flatter me
    - say something good about me
  replies:
    - You've got through every hard day you've had so far. That's a perfect record.
    - You're the kind of person who makes time to chat with a small bird in a phone. I think that speaks well of you.
    - You know how to ask for what you need. Plenty of people never learn that.
    - Somebody's day has been better because of you, and they probably forgot to say.

- id: compliments.userLooks
  patterns:
    - am i pretty
    - am i beautiful
    - do you think i'm handsome
    - am i cute
    - do i look good
    - how do i look
    - do you think i am attractive
    - rate my looks
    - am i good looking
    - do you like my hair
    - do you like my outfit
    - am i hot
    - do you find me beautiful
    - does this dress suit me
  replies:
    - I can't see you, so I can only vouch for the personality, which is coming across well.
    - No eyes here, sadly. Stand tall and smile, as that suits everybody.
    - I'd be making it up, since I only see your words. I like those, though.

- id: compliments.likesRobots
  negatedIntent: rudeness.hate
  patterns:
    - i like robots
    - i love robots
    - i like chatbots
    - robots are cool
    - i think ai is amazing
    - i'm fascinated by artificial intelligence
    - bots are fun
    - i love talking to bots
    - i've always wanted a robot
    - ai is so interesting
    - i'm a fan of robots
    - chatbots are awesome
    - i enjoy talking to ai
    - i don't mind that you're a bot
  replies:
    - On behalf of the smaller end of the family, thank you.
    - Then you've come to the right place. I'm fond of humans, so it works out.
    - That's nice to hear. Films haven't always been kind to us.
