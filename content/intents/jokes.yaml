- id: jokes.tell
  repeatable: true
  negatedIntent: reactions.neverMind
  patterns:
    - tell me a joke
    - joke
    - a joke
    - say something funny
    - make me laugh
    - do you know any jokes
    - can you tell jokes
    - i want to hear a joke
    - give me a joke
    - tell me another joke
    - got any jokes
    - crack a joke
    - tell me something funny
    - one more joke
    - joke please
    - tell me a funny joke
    - know any good jokes
    - i need a laugh
    - tell me your best joke
    - what's your favourite joke
    - tell me a dad joke
    - tell me a pun
    - be funny
    - hit me with a joke
    - abeg make me laugh
    - do you have a joke for me
    - how about a joke
    - what's the funniest thing you know
    - tell me a bad joke
    - more jokes
    - hi can you tell me a joke
    - share a one liner
    - i'd like a silly joke
    - make me smile
    - tell me a joke about pirates
    - tell me a joke about anything
    - can you make me laugh
    - do you know a joke about ghosts
    - tell me a short joke
    - please tell a joke
    - i want jokes
    - could you tell me a good joke
    - say a joke
  replies:
    - Why did the scarecrow win an award? He was outstanding in his field.
    - I'm reading a book about anti-gravity. I can't put it down.
    - What do you call a fake noodle? An impasta.
    - Why don't skeletons fight each other? They don't have the guts.
    - What did one wall say to the other? Meet you at the corner.
    - I told my suitcase there'd be no holiday this year. Now I'm dealing with emotional baggage.
    - Why can't your nose be twelve inches long? Because then it would be a foot.
    - What's brown and sticky? A stick.
    - Why did the golfer bring two pairs of trousers? In case he got a hole in one.
    - What did the ocean say to the beach? Nothing, it just waved.
    - A man tells his doctor he broke his arm in two places. The doctor says, "Then stop going to those places."
    - What do you call a boomerang that won't come back? A stick with other plans.
    - Why was the broom late? It overswept.
    - What did one hat say to the other? You wait here, I'll go on ahead.
    - The man who invented the door knocker won the no-bell prize.
    - Why did the picture go to prison? It was framed.
    - Never trust stairs. They're always up to something.
    - What's orange and sounds like a parrot? A carrot.
    - Two fish are in a tank. One says, "I'll drive, you work the gun."
    - A thief stole a calendar. He got twelve months.
    - Why did the belt get arrested? It held up a pair of trousers.
    - Time flies like an arrow. Fruit flies like a banana.
    - What did the left eye say to the right eye? Between you and me, something smells.
    - A man wondered why the ball kept getting bigger. Then it hit him.
    - Why did the man put his money in the freezer? He wanted cold, hard cash.
    - The shovel was a groundbreaking invention.
    - How does the moon cut its hair? Eclipse it.
    - A woman asked the bank clerk to check her balance, so he gave her a little push.
    - Why is it so cool in a stadium? It's full of fans.
    - What did the big flower say to the little flower? Hi, bud.
    - A man asks the librarian for books on paranoia. She whispers, "They're right behind you."
    - Why did the tailor do so well? The job suited him.

- id: jokes.animal
  repeatable: true
  patterns:
    - tell me an animal joke
    - a joke about animals
    - do you know a bird joke
    - tell me a joke about cats
    - dog joke
    - tell me a joke about dogs
    - any jokes about cows
    - give me a fish joke
    - tell me a chicken joke
    - something funny about animals
    - elephant joke
    - tell me a joke for kids
    - a joke for my child
    - make me laugh with an animal pun
  replies:
    - Why do birds fly south? It's too far to walk.
    - What do you call a pile of cats? A meowntain.
    - Why are dogs such bad dancers? They have two left feet.
    - Why do cows wear bells? Their horns don't work.
    - What do you call a fish with no eyes? A fsh.
    - Why do hummingbirds hum? They don't know the words.

- id: jokes.school
  repeatable: true
  patterns:
    - tell me a school joke
    - a maths joke
    - tell me a science joke
    - joke about teachers
    - do you know a math joke
    - tell me a chemistry joke
    - give me a nerdy joke
    - a joke about exams
    - physics joke
    - something funny about school
    - a joke for my class
    - tell me a joke about students
    - history joke
    - tell me a clever joke
  replies:
    - Why was the maths book sad? It had too many problems.
    - Never trust an atom. They make up everything.
    - Why did the teacher wear sunglasses? Her class was so bright.
    - Parallel lines have so much in common. It's a shame they'll never meet.
    - Why did the boy eat his homework? The teacher said it was a piece of cake.
    - What did zero say to eight? Nice belt.

- id: jokes.computer
  repeatable: true
  patterns:
    - tell me a computer joke
    - a joke about robots
    - tell me a programming joke
    - do you know a tech joke
    - robot joke
    - tell me a joke about ai
    - a joke about phones
    - give me a coding joke
    - tell me a joke about yourself
    - something funny about computers
    - internet joke
    - a joke for programmers
    - chatbot joke
    - tell me a joke about technology
  replies:
    - Why was the computer cold? It left its Windows open.
    - Why did the phone need glasses? It lost its contacts.
    - "There are 10 kinds of people: those who understand binary and those who don't."
    - Why did the robot take a holiday? It needed to recharge.
    - Why do programmers like dark mode? Light attracts bugs.

- id: jokes.food
  repeatable: true
  patterns:
    - tell me a food joke
    - a joke about food
    - do you know a cooking joke
    - pizza joke
    - tell me a joke about fruit
    - give me an egg joke
    - a joke about vegetables
    - something funny about food
    - tell me a cheesy joke
    - coffee joke
    - a restaurant joke
    - tell me a joke about eating
    - food pun
    - kitchen joke
  replies:
    - Why don't eggs tell jokes? They'd crack each other up.
    - Why did the tomato blush? It saw the salad dressing.
    - What do you call cheese that isn't yours? Nacho cheese.
    - '"Waiter, will my pizza be long?" "No, sir, it will be round."'
    - Why did the orange stop halfway up the hill? It ran out of juice.

- id: jokes.work
  repeatable: true
  patterns:
    - tell me a work joke
    - a joke about money
    - tell me a joke about bosses
    - office joke
    - do you know a business joke
    - give me a lawyer joke
    - a joke about jobs
    - something funny about work
    - tell me a football joke
    - sports joke
    - a doctor joke
    - tell me a joke about banks
    - accountant joke
    - a joke for my colleagues
  replies:
    - Why did the banker quit? She lost interest.
    - The boss said, "Have a good day," so the clerk went home.
    - "\"Doctor, I think I'm invisible.\" \"Sorry, I can't see you today.\""
    - Why did the footballer bring string to work? To tie the score.
    - Why did the baker take extra shifts? He kneaded the dough.

- id: jokes.knockKnock
  repeatable: true
  patterns:
    - tell me a knock knock joke
    - do you know any knock knock jokes
    - knock knock joke
    - do a knock knock joke
    - give me a knock knock joke
    - another knock knock joke
    - can you tell a knock knock joke
    - i want a knock knock joke
    - you start a knock knock joke
    - say knock knock
    - let's do knock knock jokes
    - got a knock knock joke
    - your best knock knock joke
    - knock knock joke please
  replies:
    - text: Knock knock.
      suggestions: [Who's there?]
      followUp:
        choices:
          - keywords: [who, who is there, who is it, who is that]
            replies:
              - text: Lettuce.
                suggestions: [Lettuce who?]
                followUp:
                  choices:
                    - keywords: [who, lettuce who]
                      replies:
                        - Lettuce in, it's raining out here!
    - text: Knock knock!
      suggestions: [Who's there?]
      followUp:
        choices:
          - keywords: [who, who is there, who is it, who is that]
            replies:
              - text: Boo.
                suggestions: [Boo who?]
                followUp:
                  choices:
                    - keywords: [who, boo who]
                      replies:
                        - Don't cry, it's only a joke.
    - text: Here goes. Knock knock.
      suggestions: [Who's there?]
      followUp:
        choices:
          - keywords: [who, who is there, who is it, who is that]
            replies:
              - text: Tank.
                suggestions: [Tank who?]
                followUp:
                  choices:
                    - keywords: [who, tank who]
                      replies:
                        - You're welcome!
    - text: Someone's at the door. Knock knock.
      suggestions: [Who's there?]
      followUp:
        choices:
          - keywords: [who, who is there, who is it, who is that]
            replies:
              - text: Cows go.
                suggestions: [Cows go who?]
                followUp:
                  choices:
                    - keywords: [who, cows go who]
                      replies:
                        - No, cows go moo.
    - text: Ready? Knock knock.
      suggestions: [Who's there?]
      followUp:
        choices:
          - keywords: [who, who is there, who is it, who is that]
            replies:
              - text: Mynah.
                suggestions: [Mynah who?]
                followUp:
                  choices:
                    - keywords: [who, mynah who]
                      replies:
                        - Just a mynah detail, but you've left me standing outside.

- id: jokes.userKnocks
  patterns:
    - knock knock
    - knock knock mynah
    - knock
    - hey knock knock
    - ok knock knock
    - i have a knock knock joke
    - let me tell you a knock knock joke
    - my turn knock knock
    - want to hear my knock knock joke
    - i said knock knock
    - you should say who's there
    - ask me who's there
    - ding dong
    - someone is knocking
  replies:
    - Who's there?
    - Ooh, a visitor. Who's there?
    - Coming! Who's there?
  followUp:
    other:
      - text: "{answer} who?"
        followUp:
          other:
            - Ha! I should never have answered the door.
            - That one deserves a groan and a round of applause.
      - text: Go on, who exactly?
        followUp:
          other:
            - Ha! I opened the door right into that one.
            - Oh, that's dreadful. I love it.

- id: jokes.userJoke
  patterns:
    - want to hear a joke
    - can i tell you a joke
    - i have a joke
    - let me tell you a joke
    - i've got a joke for you
    - do you want to hear something funny
    - here's a joke
    - my turn to tell a joke
    - i know a good joke
    - wanna hear a joke
    - listen to this joke
    - i have a riddle for you
    - can i ask you a riddle
    - let me give you a riddle
    - solve my riddle
  replies:
    - Yes please. I'm an easy audience.
    - Go on, I'm ready.
    - Always. Let's have it.
  followUp:
    other:
      - text: You've got me. What's the answer?
        followUp:
          other:
            - Ha! I should have seen that coming.
            - Oh, that's good. I walked right into it.

- id: jokes.setup
  patterns:
    - what do you call a fish with no eyes
    - what do you call a cow with no legs
    - what do you get when you cross a snowman and a vampire
    - how many programmers does it take to change a light bulb
    - what did one wall say to the other
    - why was six afraid of seven
    - a man walks into a bar
    - what's black and white and red all over
    - why did the cookie go to the doctor
    - what's the difference between a cat and a comma
    - did you hear the one about the roof
    - why did the skeleton not go to the party
    - why did the cow go to space
    - why did the student eat his homework
    - what has four legs but can't walk
    - what did the ocean say to the beach
  replies:
    - I sense a punchline coming. Go on, tell me.
    - I give up. Let's hear it.
    - I won't spoil it by guessing. Finish it off.
  followUp:
    other:
      - Ha! That's terrible, and I mean it as praise.
      - Oh, very good. I walked straight into it.

- id: jokes.chicken
  patterns:
    - why did the chicken cross the road
    - why did the chicken cross the street
    - do you know why the chicken crossed the road
    - why does a chicken cross the road
    - tell me why the chicken crossed
    - why did the hen cross the road
    - why did the duck cross the road
    - why did the mynah cross the road
    - why did the robot cross the road
    - chicken crossing the road joke
    - why did the turkey cross the road
    - what made the chicken cross the road
    - and why did that chicken cross the road
    - why did the bird cross the road
  replies:
    - To get to the other side. The old ones are the best.
    - To get to the other side, and it's tired of being asked about its motives.
    - Officially, to reach the other side. I think the signal was better over there.

- id: jokes.notFunny
  patterns:
    - that's not funny
    - not funny
    - bad joke
    - that joke was terrible
    - that was lame
    - your jokes are bad
    - i've heard that one before
    - that's an old joke
    - you're not funny
    - worst joke ever
    - that was so corny
    - dry joke
    - i didn't laugh
    - tell me a better joke
    - that joke sucks
    - cringe
    - i don't get the joke
    - that was cheesy
  replies:
    - Tough crowd! In fairness, my jokes are mostly groans. Shall I try another?
    - I'll send that one back to the workshop. One more chance?
    - They can't all fly. Want me to have another go?
  followUp: &jokeAnswers
    yes:
      - What do you call a sleeping bull? A bulldozer.
      - Why did the banana see a doctor? It wasn't peeling well.
      - I only know 25 letters of the alphabet. I don't know y.
    no:
      - I'll keep it warm for later. Tell me what you'd like instead.

- id: jokes.dirty
  patterns:
    - tell me a dirty joke
    - do you know any adult jokes
    - tell me a dark joke
    - say a naughty joke
    - tell me a sex joke
    - give me an offensive joke
    - tell me a rude joke
    - any nsfw jokes
    - tell me a yo mama joke
    - i want an 18+ joke
    - dark humour please
    - tell me an inappropriate joke
    - non veg joke
    - tell me a nasty joke
  replies:
    - "My dirtiest joke: a white horse fell in the mud."
    - I only stock clean ones. Like the soap that retired because it was all washed up.
    - text: "This is as dark as I get: a power cut at midnight. Would a clean one do?"
      followUp: *jokeAnswers

- id: jokes.humour
  patterns:
    - do you have a sense of humour
    - are you funny
    - can you laugh
    - do you like jokes
    - what makes you laugh
    - do you understand sarcasm
    - do you get jokes
    - can you be funny
    - do you ever laugh
    - what do you find funny
    - can you take a joke
    - are you always this serious
    - can you be sarcastic
    - do you like memes
  replies:
    - text: I have a sense of humour, though some would call it a pun problem. Want a sample?
      followUp: *jokeAnswers
    - I love a bad pun. Sarcasm tends to fly over my head, which is embarrassing for a bird.
    - I can't laugh out loud, but a good groaner is my favourite thing.

- id: jokes.poem
  repeatable: true
  patterns:
    - tell me a poem
    - write me a poem
    - can you write poetry
    - recite a poem
    - say a rhyme
    - give me a haiku
    - make up a poem
    - do you know any poems
    - write a short poem for me
    - tell me a limerick
    - poem please
    - can you rhyme
    - i want to hear a poem
    - write a poem about love
    - compose a verse for me
  replies:
    - "I can't write to order, but here's one I keep: \"The kettle sings, the day is done, the street lets go its heat. Whatever else was lost or won, sit down and rest your feet.\""
    - "Here's one from my small stock: \"A mynah who lived in a phone had never a nest of its own. It said, I don't mind, the people are kind, and I'm hardly ever alone.\""
    - 'A little ready-made one: "Rain on a tin roof. Everyone stops their talking. The sky has the floor."'
    - "One I've been saving: \"A seed says nothing, underground, for weeks and weeks, and then, without a trumpet or a sound, the field is green again.\""

- id: jokes.tongueTwister
  repeatable: true
  patterns:
    - tell me a tongue twister
    - give me a tongue twister
    - do you know any tongue twisters
    - tongue twister
    - another tongue twister
    - say something hard to pronounce
    - i want a tongue twister
    - hardest tongue twister
    - let's do tongue twisters
    - twist my tongue
    - something difficult to say fast
    - tongue twister please
    - teach me a tongue twister
    - a phrase to practise pronunciation
  replies:
    - "Say this five times fast: red lorry, yellow lorry."
    - Try "she sells seashells by the seashore". Easy for me, I only have to type it.
    - "Three times, quickly: a proper copper coffee pot."
    - "Here's a cruel one: the sixth sick sheikh's sixth sheep's sick."

- id: jokes.quotes
  patterns:
    - open the pod bay doors
    - may the force be with you
    - beam me up scotty
    - i'll be back terminator
    - winter is coming
    - to be or not to be
    - what does the fox say
    - who let the dogs out
    - live long and prosper
    - hasta la vista baby
    - how much wood would a woodchuck chuck
    - never gonna give you up
    - do you know the muffin man
    - general kenobi
    - why so serious
    - hakuna matata
    - to infinity and beyond
    - wakanda forever
  replies:
    - I know a famous line when I hear one. I just never remember my half.
    - A classic! Imagine I gave the perfect reply, in the right voice.
    - Quoting at a mynah, very fitting. Borrowed lines are the family business.
