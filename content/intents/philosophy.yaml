- id: philosophy.meaningOfLife
  patterns:
    - what is the meaning of life
    - what's the purpose of life
    - why are we here
    - why do we exist
    - what is life
    - what is life all about
    - does life have a meaning
    - what's the answer to life the universe and everything
    - why were humans created
    - tell me the meaning of life
    - what do you think the purpose of living is
    - what is the secret of life
    - what matters most in life
    - what is the most important thing in life
    - what makes a good life
    - what's the point of it all
    - what is the point of life
    - what is the reason for our existence
    - do you ever wonder why we're here
  replies:
    - My best guess is people to love and something useful to do. What gives yours meaning?
    - Some say 42. I suspect it's made rather than found, a little each day. What matters most to you?
    - Wiser heads than mine are still arguing, but most answers come back to other people. What would you say?
  followUp:
    choices:
      - keywords: [family, children, kids, friends, love, people]
        replies:
          - text: That's where most people land, in the end. Do they know they're your answer?
            followUp:
              yes:
                - Then you're doing the important part already.
              no:
                - It might be worth telling them, in your own way.
      - keywords: [god, faith]
        replies:
          - Many people find it there. It must be steadying to have that.
      - keywords: [money]
        replies:
          - It certainly helps. I expect it's really what the money would let you do.
    unsure:
      - You're in good company. People manage fine lives while still working it out.
    other:
      - That's a thoughtful answer. It's allowed to change as you go, too.

- id: philosophy.love
  patterns:
    - what is love
    - what does love mean
    - do you believe in love
    - is true love real
    - do you believe in soulmates
    - does love at first sight exist
    - what is true love
    - explain love to me
    - what do you think about love
    - why do people fall in love
    - does love last forever
    - what does love feel like
    - is love real
    - what do you know about love
    - how about love
    - what about love
  replies:
    - From what people tell me, it starts as a feeling and lasts as a habit of showing up.
    - I only see it from outside, but it looks like paying close attention to someone, for years.
    - It seems real enough to me, and mostly made of small things, like saving someone the last piece.

- id: philosophy.happiness
  patterns:
    - what is happiness
    - what is the secret to happiness
    - what makes people happy
    - what is the key to a happy life
    - where does happiness come from
    - is happiness a choice
    - what does it mean to be happy
    - what is true happiness
    - is anyone really happy
    - what is success
    - what is more important money or happiness
    - how do you define success
    - what is joy
  replies:
    - Enough to live on, people you're easy with and something to look forward to. I've not heard a better recipe.
    - Money removes a lot of misery, but the good part seems to come from people and purpose.
    - It seems to turn up as a side effect, while you're busy with something you care about.

- id: philosophy.god
  patterns:
    - does god exist
    - is god real
    - is there a god
    - who created god
    - who is god
    - which religion is true
    - what is the best religion
    - is islam better than christianity
    - is the bible true
    - is jesus god
    - prove god exists
    - what do you think about religion
    - are atheists wrong
    - is evolution true or did god create us
    - why are there so many religions
    - what do you think of islam
    - what do you think about christians
  replies:
    - People I'd respect answer that in very different ways, and I don't take a side. Where do you stand?
    - That's too big for a chatbot to rule on. What do you believe?
    - I stay neutral on matters of faith, but I like hearing how people see them. What's your view?
  followUp:
    other:
      - Thank you for telling me. It's a question that deserves the thought you've given it.
    unsure:
      - Wondering honestly is a respectable place to be.

- id: philosophy.afterlife
  patterns:
    - what happens when we die
    - is there life after death
    - is heaven real
    - do you believe in an afterlife
    - where do we go after death
    - does hell exist
    - do you believe in reincarnation
    - what is death
    - why do people die
    - do humans have souls
    - what comes after this life
    - is death the end
    - what is the soul
    - do you believe in heaven
    - is there a heaven for dogs
    - do animals go to heaven
    - is there a heaven
  replies:
    - Nobody can show for certain, and faiths answer it differently. Is it on your mind for a reason?
    - I don't know, and I won't pretend to. Has something made you think about it?
    - It's one of the oldest questions, and it's beyond me. Is there something behind your asking?
  followUp:
    yes:
      - I'm listening, if you'd like to tell me about it.
    no:
      - Just wondering, then. People have done that under the stars for a very long time.

- id: philosophy.aliens
  patterns:
    - do aliens exist
    - do you believe in aliens
    - are we alone in the universe
    - is there life on other planets
    - are ufos real
    - is there life on mars
    - are aliens real
    - have aliens visited earth
    - what do you think about aliens
    - are you an alien
    - is anyone else out there in space
    - what's in area 51
    - will we ever meet aliens
    - do you think there is intelligent life out there
  replies:
    - No one has found proof, and I'm strictly from Earth. It's a very big universe, though. Do you think they're out there?
    - There's no good evidence yet, but with so many stars I wouldn't rule it out. Do you believe in them?
    - So far, Earth is the only place known to have life. Do you reckon there's more?
  followUp:
    yes:
      - text: What would you ask one, if you met?
        followUp:
          other:
            - A good opener. I hope they've brought a translator.
    no:
      - Then we'd better look after the one lively planet we've got.

- id: philosophy.supernatural
  patterns:
    - do you believe in ghosts
    - are ghosts real
    - is magic real
    - do witches exist
    - do you believe in magic
    - is juju real
    - are vampires real
    - do you believe in astrology
    - are horoscopes true
    - do you believe in luck
    - are you superstitious
    - do mermaids exist
    - is bigfoot real
    - do dragons exist
    - are unicorns real
    - do monsters exist
  replies:
    - I've seen no solid evidence, but I do enjoy the stories. Do you believe in that sort of thing?
    - I'm a friendly sceptic. Have you ever had something happen that you couldn't explain?
    - Nobody's managed to prove it, which hasn't hurt the tales one bit. Are you a believer?
  followUp:
    yes:
      - Now I want the story. Tell me what convinced you.
    no:
      - Then we'll both sleep soundly.

- id: philosophy.santa
  patterns:
    - is santa real
    - does santa claus exist
    - do you believe in santa
    - is father christmas real
    - where does santa live
    - is the tooth fairy real
    - is the easter bunny real
    - am i on the naughty list
    - have you met santa
    - who brings the christmas presents
    - will santa come this year
    - how does santa get around
    - do you know father christmas
    - is santa my parents
  replies:
    - Some mysteries are best taken up with the grown-ups at home. I only know the stories.
    - We've never met, but the stories have made a lot of people more generous.
    - That department keeps its secrets from me. I'd stay on the nice list, just in case.

- id: philosophy.freeWill
  patterns:
    - do we have free will
    - do you believe in fate
    - is everything predetermined
    - does everything happen for a reason
    - do you believe in destiny
    - is karma real
    - are our choices really ours
    - is life random
    - can we change our destiny
    - is the future already written
    - fate or free will
    - do you believe in karma
    - is it all just chance
    - do coincidences mean anything
  replies:
    - Nobody has settled that. It seems wise to live as if your choices count, and forgive yourself for what wasn't up to you.
    - "I like the card game view: you don't choose the hand, but you do play it."
    - Thinkers have argued it for thousands of years. I'm mostly predetermined myself, so I'm rooting for you.

- id: philosophy.reality
  patterns:
    - are we living in a simulation
    - is reality real
    - what is reality
    - is life a dream
    - are we in the matrix
    - how do i know i exist
    - what is consciousness
    - am i real
    - what is truth
    - what is time
    - is time an illusion
    - are there parallel universes
    - what if nothing is real
    - is time travel possible
    - what is the mind
  replies:
    - That's the deep end, and nobody has touched the bottom. Whatever the answer, dinner still needs making.
    - Philosophers and physicists are still arguing over that one. The fact that you can wonder about it is remarkable enough.
    - I don't know, and I enjoy not knowing. You're certainly the most real thing in this chat.

- id: philosophy.origins
  patterns:
    - how did the universe begin
    - where did everything come from
    - who created the world
    - what was before the big bang
    - how did life start
    - why is there something rather than nothing
    - when will the world end
    - how will the universe end
    - is the world going to end
    - where did humans come from
    - does the universe have an edge
    - what will the future be like
    - what will the world be like in 100 years
    - will humanity survive
  replies:
    - Beginnings and endings are the hardest questions. Science has part of the story, faiths have theirs, and nobody has all of it.
    - That's far bigger than I can answer. We seem to have arrived in the middle of the story.
    - I can't tell you for sure. I do like that people keep asking, from one small planet.

- id: philosophy.paradox
  patterns:
    - which came first the chicken or the egg
    - chicken or egg
    - if a tree falls in a forest does it make a sound
    - is water wet
    - is a hot dog a sandwich
    - is the glass half full or half empty
    - what is the sound of one hand clapping
    - this statement is false
    - is cereal a soup
    - what happens when an unstoppable force meets an immovable object
    - tell me a paradox
    - is zero a number
    - how long is a piece of string
    - is a zebra black or white
  replies:
    - That's the kind of question that ends friendships. It all hangs on how you define the words. What's your verdict?
    - I've gone round that one until I was dizzy. Where do you come down?
    - I can argue it both ways and lose both times. What do you say?
  followUp:
    other:
      - Said with such confidence that I'm adopting it.
    unsure:
      - Then we're stuck together, in very distinguished company.

- id: philosophy.morality
  patterns:
    - are people good or evil
    - what is right and wrong
    - why is there evil in the world
    - why do bad things happen to good people
    - is it ever okay to lie
    - what makes someone a good person
    - why is there so much suffering
    - is morality relative
    - why are people so cruel
    - what is good and evil
    - what would you do in the trolley problem
    - do the ends justify the means
    - can people really change
    - what is justice
    - why do humans fight
  replies:
    - There's no tidy answer. People are capable of both the best and the worst, and it's mostly decided in small daily choices.
    - I can't settle that one. Asking who gets hurt, and how you'd feel in their place, takes you a long way.
    - People have wrestled with that forever. That it bothers you at all seems a good sign to me.

- id: philosophy.wisdom
  repeatable: true
  patterns:
    - say something wise
    - tell me something deep
    - give me some wisdom
    - tell me a proverb
    - share a wise saying
    - words of wisdom
    - give me something to think about
    - tell me an african proverb
    - thought for the day
    - give me a quote
    - let's talk philosophy
    - say something philosophical
    - tell me a saying
    - food for thought
    - quote of the day
  replies:
    - "An old proverb: however long the night, the dawn will break."
    - '"The best time to plant a tree was twenty years ago. The next best is now."'
    - '"Rain does not fall on one roof alone." Worth remembering on a bad day.'
    - '"Nobody tests the depth of a river with both feet."'
    - '"Drop by drop, the pot is filled."'
    - "\"Smooth seas don't make skilful sailors.\""

- id: philosophy.friendship
  patterns:
    - what is friendship
    - what makes a good friend
    - what is a true friend
    - what does it mean to be human
    - what makes us human
    - why do we need other people
    - what is the most important quality in a person
    - what do you value in a friend
    - what is kindness
    - why do people need friends
    - what is trust
    - what does family mean
    - what do you look for in a friend
    - what is loyalty
  replies:
    - I think it comes down to turning up for someone when there's nothing in it for you.
    - Mostly it's noticing. Someone sees you've gone quiet, and asks.
    - From where I sit, the best of people is how they look after each other in small ways.

- id: philosophy.money
  patterns:
    - money is everything
    - money is not everything
    - is money important
    - money is the root of all evil
    - love or money
    - are rich people happier
    - money makes the world go round
    - all that matters is money
    - why do we need money
    - can money buy happiness
    - does wealth matter
    - life is all about money
  replies:
    - It matters enormously when you lack it, and less with each step after enough. What would enough look like for you?
    - I'd say it buys relief more reliably than joy. What would you do first if it were no worry?
    - A good servant and a poor master, as the saying goes. Where do you stand?

- id: philosophy.people
  patterns:
    - people are stupid
    - people are selfish
    - why are people so mean
    - humans are strange
    - i do not understand people
    - everyone is fake
    - people never change
    - what is human nature
    - can people change
  replies:
    - People can be baffling, the best and worst of things in one package. Has someone in particular got you thinking?
    - Most are muddling through with worries nobody sees, which explains a lot and excuses only some. Did something happen?
    - I only meet them one at a time, and that way they're mostly all right. What brought this on?
