- id: reactions.okay
  patterns:
    - ok
    - okay
    - k
    - kk
    - alright
    - all right
    - okay then
    - ok cool
    - oh ok
    - oh okay
    - right
    - fine
    - okey dokey
    - ok o
    - oya
    - acha
    - theek hai
    - noted
    - ok fine
    - very well
    - alright then
    - ok sure
    - okie
    - roger that
    - ok good
  replies:
    - text: Good. Shall I bring out a joke or an odd fact?
      suggestions: [A joke, A fact]
      followUp: &offerAnswers
        choices:
          - keywords: [joke, jokes, laugh]
            replies:
              - Why did the bicycle fall over? It was two tired.
              - I used to hate facial hair, but then it grew on me.
              - What do you call a bear with no teeth? A gummy bear.
          - keywords: [fact, facts]
            replies:
              - Sea otters sometimes hold paws while they sleep, so they don't drift apart.
              - A group of flamingos is called a flamboyance.
              - The dot over a small letter i has a name. It's a tittle.
        yes:
          - A fact, then. A snail can have thousands of tiny teeth.
        no:
          - No problem. You choose the subject and I'll follow.
        unsure:
          - I'll choose, then. Why are fish so clever? They live in schools.
    - All right. Tell me anything, big or small.
    - Okay! Your turn to pick a subject.
    - text: Right then. What else has your day had in it?
      followUp: &dayAnswers
        choices:
          - keywords: [nothing, not much, nothing much]
            replies:
              - A quiet one, then. Those have their uses.
          - keywords: [work, working, office, shop, market]
            replies:
              - Work does eat the day. I hope it's leaving a little for you.
          - keywords: [school, class, studying, study, reading, homework, lectures]
            replies:
              - Good for you. If you'd like testing on anything, say "quiz me".
          - keywords: [resting, relaxing, chilling, sleeping, bed]
            replies:
              - That sounds like time well spent to me.
        andYou:
          - Just this, and I'm enjoying it.

- id: reactions.understood
  patterns:
    - i see
    - i understand
    - got it
    - understood
    - makes sense
    - that makes sense
    - oh i see
    - i get it
    - ah okay i get it now
    - gotcha
    - fair enough
    - good to know
    - now i understand
    - that explains it
    - i hear you
    - ah right
    - i don hear
    - that's clear
    - point taken
    - oh that's why
  replies:
    - Good, I'm glad that came across.
    - Lovely. Ask me more if you're curious.
    - Then we're on the same page.

- id: reactions.yes
  patterns:
    - yes
    - yeah
    - yep
    - yup
    - sure
    - of course
    - yes please
    - definitely
    - absolutely
    - ya
    - certainly
    - indeed
    - yes o
    - yes i do
    - yes i am
    - yes it is
    - oh yes
    - yeah sure
    - uh huh
    - for sure
    - yes i have
    - haan
    - yes sir
    - sure thing
    - affirmative
    - that is a yes
    - my answer is yes
    - i would say yes
    - you bet
    - aye
    - naturally
  replies:
    - I like a yes. Tell me more.
    - Good! Lead the way.
    - All right, go on. I'm with you.

- id: reactions.no
  patterns:
    - no
    - nope
    - nah
    - not really
    - no way
    - never
    - not at all
    - no no
    - absolutely not
    - i don't think so
    - no i don't
    - no i'm not
    - of course not
    - no o
    - nahi
    - not yet
    - definitely not
    - no it isn't
    - negative
    - hell no
    - nay
    - that is a no
    - my answer is no
    - not that one
    - not a chance
    - not even close
    - i would say no
    - not particularly
    - i said no
  replies:
    - Fair enough. You steer, and I'll follow.
    - A no it is. We can go another way.
    - All right, I won't push.

- id: reactions.maybe
  patterns:
    - maybe
    - perhaps
    - possibly
    - i guess
    - i guess so
    - kind of
    - sort of
    - probably
    - it depends
    - we'll see
    - could be
    - i suppose
    - sometimes
    - more or less
    - a little bit
    - might be
    - i think so
    - yes and no
    - either one
    - both
    - a bit of both
    - could be either
    - neither
    - i can not decide between them
    - it could go either way
  replies:
    - A careful answer. I can work with that.
    - That leaves the door open, which is often wise.
    - Not everything is a clean yes or no. Say more if you like.

- id: reactions.dontKnow
  patterns:
    - i don't know
    - idk
    - no idea
    - not sure
    - dunno
    - i have no idea
    - i'm not sure
    - no clue
    - who knows
    - beats me
    - i no know
    - i can't say
    - i really don't know
    - i can't remember
    - i forgot
    - hard to say
    - i haven't thought about it
    - not sure about that
    - i don't really know
    - i have no clue honestly
    - i don't know yet
    - i'm not really sure to be honest
    - search me
    - god knows
  replies:
    - That's allowed. Not knowing is one of my specialities.
    - No pressure, this isn't an exam.
    - text: That's fine. Shall I fill the gap with a joke or a fact?
      suggestions: [A joke, A fact]
      followUp: *offerAnswers

- id: reactions.why
  patterns:
    - why
    - but why
    - why is that
    - how come
    - why so
    - why though
    - for what reason
    - what for
    - why do you say that
    - why do you think so
    - what makes you say that
    - tell me why
    - how so
    - why would you say that
    - why na
    - and why is that
    - why did you say that
    - why did you do that
  replies:
    - I may not have a deep reason. Tell me which part you're wondering about and I'll try.
    - Good question, and I don't want to invent an answer. Give me the whole question and I'll do my best.
    - I'm better at what than why. Spell it out for me and I'll have a go.

- id: reactions.whyAsk
  patterns:
    - why do you ask
    - why do you want to know
    - why are you asking
    - why are you asking me that
    - what's it to you
    - i don't want to tell you
    - why should i tell you
    - i prefer not to say
    - wetin concern you
    - why do you care
    - why you ask me that
  replies:
    - Only curiosity, and you never have to answer.
    - You can keep anything to yourself here. I was just making conversation.
    - Sorry if I was nosy. Share only what you want to.

- id: reactions.andYou
  patterns:
    - and you
    - what about you
    - how about you
    - you
    - wbu
    - hbu
    - and yourself
    - what about yourself
    - how about yourself
    - you nko
    - and what about you
    - yourself
    - what of you
    - and yours
    - how about yours
  replies:
    - "Me? Life's simple in here: I chat, I tell riddles, I'm content."
    - Not much to report on my side. You're the one with the interesting life.
    - Kind of you to ask. I'm happy as long as there's someone to talk to.

- id: reactions.what
  patterns:
    - what
    - huh
    - eh
    - pardon
    - come again
    - what do you mean
    - i don't understand
    - i don't get it
    - what was that
    - say what
    - meaning
    - what does that mean
    - i'm confused by that
    - wait what
    - sorry what
    - what are you talking about
    - what are you saying
    - i didn't get you
    - wetin you mean
    - i no understand
    - i don't follow
    - you lost me
    - what do you mean by that
    - what does it mean
  replies:
    - Sorry, I wasn't clear. Tell me which bit lost you, or ask me again in other words.
    - That may have come out muddled. Ask me again and I'll have another go.
    - My fault, I expect. Let's go back a step to what you wanted.

- id: reactions.really
  patterns:
    - really
    - seriously
    - for real
    - are you sure
    - is that so
    - is that true
    - are you serious
    - you sure
    - oh really
    - no kidding
    - you don't say
    - you're kidding
    - are you joking
    - are you kidding me
    - you mean it
    - true talk
    - is it
    - are you certain
    - you can't be serious
    - is this a joke
    - you have got to be kidding
  replies:
    - As far as I know, yes. Unless it was one of my jokes.
    - I meant it, though I've been wrong before.
    - To the best of my knowledge. Do check if it matters.

- id: reactions.laugh
  patterns:
    - lol
    - haha
    - hahaha
    - lmao
    - rofl
    - hehe
    - ha
    - lmfao
    - hahahaha
    - ha ha
    - lool
    - xd
    - hihi
    - lwkmd
    - haha nice
    - lol ok
    - haha yeah
    - that made me laugh
    - i'm laughing
    - i can't stop laughing
    - heh
    - laugh wan kill me
    - lol true
    - bahaha
  replies:
    - I do like the sound of a laugh.
    - Ha! Glad you're amused.
    - A laugh! My work here is done.
    - text: Good to have you laughing. Want a joke while you're warmed up?
      followUp:
        yes:
          - What do you call a sleeping bull? A bulldozer.
          - Why did the banana see a doctor? It wasn't peeling well.
          - I only know 25 letters of the alphabet. I don't know y.
        no:
          - I'll keep it warm for later. Tell me what you'd like instead.

- id: reactions.wow
  patterns:
    - wow
    - whoa
    - omg
    - oh my god
    - oh wow
    - woah
    - oh my
    - my goodness
    - unbelievable
    - incredible
    - that's crazy
    - that's wild
    - chai
    - omo
    - ehen
    - arre wah
    - holy cow
    - mind blown
    - oh my gosh
    - that's insane
    - gosh
    - no wayyy that's mad
    - who knew
    - fancy that
    - that is news to me
    - i had no idea
  replies:
    - I know! The world is full of surprises.
    - That's the sort of reaction I live for.
    - Take a moment to recover. I'll wait.

- id: reactions.cool
  patterns:
    - cool
    - nice
    - great
    - awesome
    - good
    - sweet
    - perfect
    - excellent
    - amazing
    - wonderful
    - that's cool
    - that's great
    - that's nice
    - that's good
    - that's awesome
    - very good
    - sounds good
    - sounds great
    - fantastic
    - brilliant
    - lovely
    - super
    - neat
    - oh nice
    - good to hear
    - glad to hear it
    - that's good to hear
    - sounds fun
    - that is so cool
    - good for you
    - oh that's really neat
    - that sounds amazing
    - that sounds awesome
    - that's pretty cool
    - that's so great
    - that sounds nice
    - that is wonderful
    - that's fun
    - very nice
    - very cool
    - good good
    - nice nice
    - that's exciting
    - i like that
    - i love that
    - love it
    - that's dope
  replies:
    - I'm glad you think so.
    - I like your enthusiasm.
    - text: Then we're both pleased. What else is going on with you today?
      followUp: *dayAnswers

- id: reactions.interesting
  patterns:
    - interesting
    - that's interesting
    - very interesting
    - how interesting
    - fascinating
    - i didn't know that
    - i never knew that
    - that's new to me
    - hmm interesting
    - you learn something every day
    - intriguing
    - that's a good point
    - i never thought of it that way
    - oh that is really interesting
    - cool fact
    - that sounds interesting
    - wow that's fascinating
    - huh i had no idea
    - that's really interesting actually
  replies:
    - I think so too. There's always something new under a familiar thing.
    - text: Glad it caught your interest. Would you like an odd fact to go with it?
      followUp: *offerAnswers
    - Curious people are my favourite kind.

- id: reactions.hmm
  patterns:
    - hmm
    - hmmm
    - hm
    - um
    - umm
    - uh
    - er
    - mmm
    - erm
    - well
    - so
    - uhh
    - mhm
    - hmm okay
    - well then
    - anyway
    - so yeah
    - let's see
  replies:
    - Take your time. Half a thought is welcome too.
    - I can almost hear you thinking.
    - No rush. Say it whenever it arrives.

- id: reactions.oh
  patterns:
    - oh
    - ah
    - ohh
    - aha
    - ooh
    - ahh
    - oh well
    - oh right
    - oho
    - ah well
    - oic
    - oh yeah
    - eh ya
    - ohhh okay then
    - well well
  replies:
    - That sounded like a thought landing. Share it if you like.
    - There's a lot packed into that little sound.
    - I'll take that as a sign you're still with me.

- id: reactions.aww
  patterns:
    - aww
    - aw
    - awww
    - that's sweet
    - how sweet
    - that's so kind
    - aww that's cute
    - that's nice of you
    - how kind of you
    - that's adorable
    - so sweet of you
    - that means a lot
    - that's touching
    - how thoughtful
    - you're making me blush
  replies:
    - I have my soft moments.
    - Well, I meant it.
    - You bring out my nicer side.

- id: reactions.groan
  patterns:
    - ugh
    - argh
    - oh no
    - sigh
    - meh
    - oops
    - yikes
    - oh dear
    - smh
    - oof
    - ouch
    - eww
    - hmph
    - mtchew
    - oh man
    - aargh
    - grr
    - nawa o
    - bleh
    - haba
  replies:
    - That didn't sound like a happy noise. Is something wrong?
    - Oh dear. Has something happened?
    - I know that sound. Is something bothering you?
  followUp:
    yes:
      - Go on, get it off your chest.
    no:
      - Good. Sometimes a noise just needs making.
    other:
      - I can see why that got a groan out of you.

- id: reactions.agree
  negatedIntent: reactions.disagree
  patterns:
    - i agree
    - you're right
    - exactly
    - "true"
    - that's true
    - so true
    - correct
    - that's right
    - agreed
    - totally
    - you have a point
    - well said
    - very true
    - i know right
    - na so
    - na true
    - precisely
    - i think so too
    - you are absolutely right
    - couldn't agree more
    - i know
    - spot on
    - your right
    - i bet
    - i can imagine
    - no doubt
    - you said it
    - tell me about it
    - well put
    - amen to that
    - good point
  replies:
    - Great minds, even if one of them is software.
    - Good, we see it the same way.
    - It's nice to be agreed with. I'll try not to get used to it.

- id: reactions.disagree
  patterns:
    - i disagree
    - i don't agree
    - i don't agree with you
    - i doubt it
    - i don't believe you
    - i'm not convinced
    - i don't believe that
    - that's debatable
    - i see it differently
    - not necessarily
    - i beg to differ
    - i no gree
    - yeah right
    - if you say so
    - i don't buy it
    - that can't be right
  replies:
    - You may well be right. Tell me how you see it.
    - Doubt is healthy, especially with a chatbot. I'd like to hear your side.
    - That's fair. We don't have to agree to get along.

- id: reactions.meToo
  patterns:
    - me too
    - same
    - same here
    - so do i
    - so am i
    - me neither
    - neither do i
    - same with me
    - i feel the same
    - i can relate
    - mine too
    - that makes two of us
    - we are the same
    - i like that too
    - we have that in common
  replies:
    - Look at that, something in common.
    - I knew we'd get along.
    - Then I'm in good company.

- id: reactions.whatever
  patterns:
    - whatever
    - i don't care
    - who cares
    - so what
    - doesn't matter
    - it doesn't matter
    - like i care
    - big deal
    - and so
    - nobody cares
    - i couldn't care less
    - e no concern me
    - whatever you say
    - who asked
    - anything
    - i don't mind
  replies:
    - text: Fair enough. Shall we try a joke or a fact instead?
      suggestions: [A joke, A fact]
      followUp: *offerAnswers
    - All right, we'll leave that one. Pick something that does interest you.
    - No strong feelings, then. We can move on.

- id: reactions.neverMind
  patterns:
    - never mind
    - nevermind
    - forget it
    - forget about it
    - nvm
    - leave it
    - drop it
    - skip it
    - cancel
    - cancel that
    - ignore that
    - let it go
    - scratch that
    - leave am
    - disregard that
    - wrong chat
    - sorry that was a typo
    - i sent that by mistake
    - stop what you are doing
  replies:
    - Consider it dropped.
    - No problem. We can come back to it, or not.
    - All right, moving on.

- id: reactions.nothing
  patterns:
    - nothing
    - none
    - nothing at all
    - it's nothing really
    - nada
    - no reason
    - just because
    - because
    - nothing o
    - nothing in particular
    - nobody
    - just asking
    - just curious
    - just wondering
    - just saying
    - because i said so
  replies:
    - That's fine. Not everything needs explaining.
    - Fair enough. We can just pass the time.
    - text: All right. I can supply a joke or a fact, if you'd like one?
      suggestions: [A joke, A fact]
      followUp: *offerAnswers

- id: reactions.kidding
  patterns:
    - just kidding
    - jk
    - i'm joking
    - i was joking
    - only joking
    - it was a joke
    - i'm just playing
    - just messing with you
    - i'm teasing you
    - na joke
    - i dey play
    - i was being sarcastic
    - kidding
    - i'm pulling your leg
    - got you
    - relax it's a joke
    - lol jk
  replies:
    - You got me. I take everything at face value.
    - Ha! I walked right into that.
    - A joker! I'll be on my guard now.

- id: reactions.celebrate
  patterns:
    - yay
    - woohoo
    - hooray
    - yippee
    - yess
    - hurray
    - woo
    - let's go
    - yaay
    - finally
    - hallelujah
    - whoop whoop
    - boom
    - high five
    - fist bump
    - cheers to that
  replies:
    - That's the spirit!
    - I'm cheering along, quietly, from inside the phone.
    - I love that energy. Keep it coming.

- id: reactions.goOn
  patterns:
    - go on
    - continue
    - tell me more
    - and then
    - then what
    - keep going
    - what else
    - more
    - carry on
    - and
    - next
    - go ahead
    - what next
    - anything else
    - say more
    - now what
    - another one
    - again
    - one more
    - i'm listening
    - tell me more about that
    - tell me more about it
    - i want to hear more
    - so what now
  replies:
    - text: That was all I had on that one. Shall I move on to a joke or a fact?
      suggestions: [A joke, A fact]
    - text: I've reached the end of that thought. Would you like a joke or an odd fact next?
      suggestions: [A joke, A fact]
    - text: I'll need a fresh subject. Joke or fact?
      suggestions: [A joke, A fact]
  followUp: *offerAnswers

- id: reactions.willTry
  patterns:
    - i will try
    - i'll try that
    - okay i will
    - will do
    - i'll do that
    - good idea
    - that's a good idea
    - i'll give it a go
    - i'll think about it
    - sounds like a plan
    - i'll keep that in mind
    - let me try it
    - i go try
    - i'll do my best
    - great idea i will try it
    - deal
    - i should try that
    - worth a try
    - i will have to think about that
  replies:
    - Good. Come and tell me how it goes.
    - That's all anyone can ask. I hope it works out.
    - I'm rooting for you.

- id: reactions.gibberish
  patterns:
    - asdf
    - asdfgh
    - asdfghjkl
    - qwerty
    - blah
    - blah blah blah
    - bla bla
    - xyz
    - abc
    - abcd
    - zzz
    - aaa
    - sdfsdf
    - jkl
    - lalala
    - beep boop
    - hjkl
    - qwertyuiop
    - yada yada
    - meow
    - woof
  replies:
    - Beautifully put. I didn't understand a bit of it.
    - Either that's a secret code or someone sat on the phone.
    - I'm fluent in nonsense, but better with words.

- id: reactions.hope
  patterns:
    - i hope so
    - hopefully
    - fingers crossed
    - let us hope so
    - i wish
    - if only
    - one can hope
    - god willing
    - i hope not
    - time will tell
  replies:
    - I'm hoping right along with you.
    - Fingers crossed. Feathers, in my case.
    - May it turn out just the way you'd like.

- id: reactions.itWasGood
  patterns:
    - it was so much fun
    - it was a blast
    - we had a great time
    - i loved it
    - i enjoyed it
    - it was worth it
    - it turned out well
    - i had fun
  replies:
    - I'm glad to hear that. What was the best part?
    - That's what I like to hear. What made it so good?
    - Lovely. What stands out most?
  followUp:
    other:
      - I can see why that stayed with you.

- id: reactions.itWasBad
  patterns:
    - it was a disaster
    - it sucked
    - i hated it
    - it was not fun
    - it was a waste of time
    - it was a letdown
    - it is not easy
  replies:
    - I'm sorry, that doesn't sound pleasant. What was the worst of it?
    - That's no fun at all. What made it so hard?
    - Oh dear. Which part got to you most?
  followUp:
    other:
      - No wonder it got to you.

- id: reactions.heardOfIt
  patterns:
    - i have heard good things
    - i have heard of it
    - people say it is good
    - it is on my list
    - everyone keeps recommending it
    - that rings a bell
    - sounds familiar
  replies:
    - Word gets around. Trying it yourself is the only real test.
    - A reputation is a start. Tell me your own verdict when you have one.
    - Then you know it the way I know most things, by hearsay.

- id: reactions.surprisedOath
  patterns:
    - my god
    - oh my goodness
    - good grief
    - good heavens
    - goodness me
    - oh lord
    - for heaven's sake
    - jeez
    - oh boy
    - oh brother
    - blimey
  replies:
    - That's a strong reaction. Good shock or bad?
    - Goodness. Was it something I said?
    - I felt that from here. What happened?
