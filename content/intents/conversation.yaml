- id: conversation.areYouThere
  patterns:
    - are you there
    - you there
    - anyone there
    - is anybody there
    - hello are you there
    - are you still there
    - are you here
    - anybody home
    - you dey there
    - are you online
    - are you awake
    - are you around
    - still with me
    - is anyone here
    - are you still here
    - where did you go
    - did you leave
    - hello is anyone out there
    - you up
    - are you with me
    - please reply
    - please respond
    - reply
    - wake up
    - get up
    - are you asleep
    - earth to mynah
    - have you gone
    - why are you silent
  replies:
    - Right here.
    - I'm here, and all yours.
    - Yes, present! Go ahead.

- id: conversation.listening
  patterns:
    - are you listening
    - can you hear me
    - are you listening to me
    - do you hear me
    - listen to me
    - are you paying attention
    - can you read this
    - did you get my message
    - are you reading my messages
    - did you see what i wrote
    - pay attention
    - listen
    - hear me out
    - do you read me
    - did that send
  replies:
    - Your words are coming through. Go ahead.
    - I'm reading every word. Carry on.
    - You have my full attention.

- id: conversation.available
  patterns:
    - are you busy
    - are you free
    - do you have time to talk
    - are you available
    - is this a good time
    - are you free to chat
    - are you busy right now
    - do you have time for me
    - are you occupied
    - are you always available
    - can i talk to you anytime
    - when are you available
    - what are your working hours
    - are you ready
  replies:
    - I've always got time for you, day or night.
    - My diary is completely empty. Go ahead.
    - Now is perfect, and so is any other time.

- id: conversation.testing
  patterns:
    - test
    - testing
    - testing 123
    - this is a test
    - just testing
    - i'm testing you
    - is this working
    - does this work
    - is this thing on
    - are you working
    - test message
    - mic check
    - ping
    - checking if this works
    - let me test you
    - does this thing actually reply
    - hello testing
    - check check
  replies:
    - Loud and clear.
    - It works! I hope that means I passed.
    - Receiving you perfectly. Now try me with something harder.

- id: conversation.wantToTalk
  patterns:
    - can we talk
    - let's talk
    - talk to me
    - let's chat
    - i want to chat
    - can we chat
    - do you want to talk
    - wanna chat
    - i just want to talk
    - chat with me
    - can i talk to you
    - let's have a conversation
    - make we gist
    - keep me company
    - would you like to chat with me
    - hi can we talk for a bit
    - i feel like chatting
    - i'm just here to chat
    - speak to me
    - hey want to have a conversation
    - anyone want to chat
    - is anybody up for a conversation
    - i'm looking for someone to chat with
    - want to talk for a while
    - let's just talk about anything
    - can we keep talking
    - i'd love to have a chat with you
  replies:
    - text: I'd like that. How's your day been?
      followUp: &moodAnswers
        choices:
          - keywords: [not bad, not too bad, can't complain, so so, managing, surviving, could be better, same old]
            replies:
              - Somewhere in the middle, then. Most days live there.
              - That'll do for now. Maybe we can nudge it up a little.
          - keywords: [not good, not great, not fine, not well, not okay, not so good, not too good, bad, terrible, awful, rough, horrible]
            replies:
              - text: I'm sorry to hear that. Do you want to tell me what happened?
                followUp:
                  yes:
                    - Take your time. Start wherever it's easiest.
                  no:
                    - That's fine. We can talk about something lighter, or I can find you a joke.
                  other:
                    - That sounds like a lot for one day. I'm glad you told me.
          - keywords: [busy, hectic, long day]
            replies:
              - Then this counts as your break. Put your feet up for a minute.
          - keywords: [good, fine, great, well, okay, ok, alright, cool, awesome, wonderful, excellent, blessed, i dey]
            replies:
              - text: Glad to hear it. Has anything nice happened today?
                followUp:
                  yes:
                    - Go on, I like good news.
                  no:
                    - A quiet day with nothing wrong in it is still a decent day.
                  andYou:
                    - Someone stopped by to chat. That's my kind of day.
        andYou:
          - I'm in good spirits, thanks for asking.
          - All well here, and better for the company.
        unsure:
          - Some days are hard to label. Tell me a bit about it and we'll see.
    - Gladly. Start anywhere, serious or silly.
    - Always. Tell me what's on your mind, or just how today went.

- id: conversation.question
  patterns:
    - can i ask you something
    - can i ask you a question
    - i have a question
    - may i ask a question
    - quick question
    - i want to ask you something
    - let me ask you something
    - can i ask a personal question
    - i have a doubt
    - mind if i ask you something
    - i wan ask you something
    - i've got a few questions for you
    - answer my question
    - can you answer a question
    - question for you
    - here's a random question
    - one doubt
    - i have a weird question
    - i have a serious question
    - can i ask you a silly question
  replies:
    - Of course. Ask away.
    - Go ahead. If I don't know, I'll say so.
    - Please do, I like questions.

- id: conversation.somethingToTell
  patterns:
    - guess what
    - you know what
    - i have something to tell you
    - can i tell you something
    - i want to tell you something
    - i have news
    - you won't believe what happened
    - let me tell you something
    - do you know what happened today
    - i get gist for you
    - want to hear something
    - i need to tell you something
    - can i share something with you
    - do you want to hear a story
    - did you know
  replies:
    - Go on, I'm listening.
    - Tell me! You have my full attention.
    - Now I'm curious. Start at the beginning.

- id: conversation.userSecret
  patterns:
    - can i tell you a secret
    - can you keep a secret
    - i have a secret
    - promise you won't tell anyone
    - don't tell anyone
    - i have a confession
    - keep this between us
    - will you keep my secret
    - i need to confess something
    - want to know a secret
    - this is confidential
    - you won't tell anybody right
    - i've never told anyone this
    - please keep it to yourself
  replies:
    - I don't gossip. This chat stays on your phone unless you've turned on enhanced replies, and New chat erases it.
    - I'm listening. With enhanced replies off, nothing leaves this phone, though anyone holding it could read our chat.
    - You can tell me. It stays on this phone as long as enhanced replies are off, and you can wipe it with New chat.

- id: conversation.askMe
  repeatable: true
  patterns:
    - ask me something
    - ask me a question
    - ask me anything
    - do you have any questions for me
    - what do you want to know about me
    - your turn to ask
    - you ask me
    - interview me
    - get to know me
    - don't you want to know about me
    - ask me about myself
    - any questions for me
    - what would you like to know
    - ask me a random question
    - now you ask a question
    - ask away
    - ask me a deep question
  replies:
    - text: If you had a whole free day and a little money, where would you go?
      followUp:
        choices:
          - keywords: [home, bed, sleep, nowhere]
            replies:
              - Staying put is a fine answer. Rest is a luxury too.
        other:
          - text: Would you go alone, or take someone?
            followUp:
              choices:
                - keywords: [alone, myself]
                  replies:
                    - Your own pace and nobody's opinions. Lovely.
              other:
                - Good company does make the trip. You should tell them they were your pick.
    - text: What's something you're good at that people don't know about?
      followUp:
        choices:
          - keywords: [nothing]
            replies:
              - I doubt that. It's probably something so easy for you that you don't count it.
        other:
          - text: A hidden talent! Did someone teach you?
            followUp:
              yes:
                - Then they gave you something that lasts.
              no:
                - Self taught, too. That's the stubborn kind of clever.
    - text: Are you a morning person or a night person?
      suggestions: [Morning person, Night person]
      followUp:
        choices:
          - keywords: [morning, morning person]
            replies:
              - text: An early bird, like my namesake. Do you need an alarm?
                followUp:
                  yes:
                    - Still counts, as long as you don't argue with it.
                  no:
                    - No alarm! That's close to a superpower.
          - keywords: [night, night person, night owl, evening]
            replies:
              - text: The quiet hours do have something. Is it by choice?
                followUp:
                  yes:
                    - Then enjoy them. I'm up whenever you are.
                  no:
                    - That's less fun. I hope an early night finds you soon.
          - keywords: [both, neither]
            replies:
              - An afternoon person, then. They get too little credit.
    - text: Who makes you laugh the most?
      followUp:
        choices:
          - keywords: [nobody, no one]
            replies:
              - Then I'll apply for the job. Ask me for a joke any time.
          - keywords: [you]
            replies:
              - Me? I'm honoured, and a little worried about your standards.
        other:
          - text: Hold on to anyone who can do that. Do they know?
            followUp:
              yes:
                - Good. People like that should be told.
              no:
                - Tell them sometime. It would make their week.
    - text: If you could learn one skill overnight, what would it be?
      followUp:
        other:
          - text: Good pick. Have you ever had a go at it?
            followUp:
              yes:
                - Then you've done the hardest part already. The rest is repetition.
              no:
                - Ten minutes this week would count as a start. Slower than overnight, but real.

- id: conversation.topic
  patterns:
    - what should we talk about
    - what do you want to talk about
    - pick a topic
    - suggest a topic
    - what can we talk about
    - give me a topic
    - you choose
    - what shall we discuss
    - start a conversation
    - what would you like to chat about
    - you start
    - what do you like to talk about
    - anything you want to talk about
    - you decide
    - so what are we going to talk about today
    - what topics do you know
    - you tell me
    - up to you
  replies:
    - text: Let's do food, music or big dreams. Which one?
      suggestions: [Food, Music, Big dreams]
    - text: I'm always ready for food, music or dreams for the future. Which will it be?
      suggestions: [Food, Music, Big dreams]
    - text: Three favourites of mine are food, music and what people dream of doing. Which do you fancy?
      suggestions: [Food, Music, Big dreams]
  followUp:
    choices:
      - keywords: [food]
        replies:
          - text: If you could eat only one dish for a month, what would it be?
            followUp:
              other:
                - "{answer} for a month. That's real loyalty."
                - A strong choice. Ask yourself again around day twenty.
      - keywords: [music]
        replies:
          - text: Which song could you play ten times in a row?
            followUp:
              other:
                - Then it's earned its place. A song like that ends up holding a whole season of your life.
      - keywords: [dreams, big dreams, future]
        replies:
          - text: If you knew it would work out, what would you start tomorrow?
            followUp:
              other:
                - That's worth wanting. There's probably a very small first step you could take this week.

- id: conversation.nothingToSay
  patterns:
    - i don't know what to say
    - i have nothing to say
    - i don't know what to talk about
    - i don't know what to ask
    - i'm not good at conversation
    - this is awkward
    - i've run out of things to say
    - what should i say
    - what do i say now
    - not sure what to type
    - what am i supposed to say
    - i don't know where to start
    - it feels weird talking to a bot
    - what should i ask you
  replies:
    - text: No need to be interesting. What's the last thing you ate?
      followUp:
        choices:
          - keywords: [nothing]
            replies:
              - Then that might be the next thing to sort out.
        other:
          - text: There, that's a conversation started. Was it good?
            followUp:
              yes:
                - Then today has had at least one success in it.
              no:
                - A pity. May the next meal make up for it.
    - text: That's fine, I can carry us for a bit. Joke or fact?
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
    - text: Start small. How has today been?
      followUp: *moodAnswers

- id: conversation.saySomething
  patterns:
    - say something
    - tell me something
    - say anything
    - talk
    - speak
    - tell me anything
    - surprise me
    - say something random
    - entertain me
    - amuse me
    - say something interesting
    - impress me
    - do something
    - show me something cool
    - do a trick
    - say something smart
  replies:
    - "Here's something: a cloud can weigh hundreds of tonnes and still float. I find that encouraging."
    - The word "listen" has exactly the same letters as "silent". I think about that a lot, for a chatterbox.
    - Somewhere right now, someone is hearing their favourite song for the first time.
    - You can't hum for long while holding your nose shut. Go on, I'll wait.

- id: conversation.changeSubject
  patterns:
    - change the subject
    - let's talk about something else
    - change topic
    - new topic
    - can we talk about something else
    - let's move on
    - next topic
    - i don't want to talk about it
    - i don't want to talk about this anymore
    - something else
    - enough about that
    - let's switch topics
    - moving on
    - talk about something different
    - let's not talk about that
    - next question
  replies:
    - text: Of course. You pick, or I can offer a joke or a fact. Which would you like?
      suggestions: [A joke, A fact]
      followUp: *offerAnswers
    - text: Subject changed. What's something you're looking forward to?
      followUp:
        choices:
          - keywords: [nothing]
            replies:
              - Then let's plant something small, even just a favourite meal this week.
        other:
          - That's a good thing to have ahead of you. I hope it's all you want it to be.
    - Done, we'll leave it there. Take us wherever you like.

- id: conversation.repeating
  patterns:
    - you keep repeating yourself
    - you already said that
    - you said that before
    - stop repeating
    - why do you keep saying the same thing
    - same answer again
    - you always say that
    - you're repeating
    - is that all you can say
    - you sound like a broken record
    - you just said that
    - you asked me that already
    - say something different
    - you are stuck in a loop
    - we're going in circles
    - don't you have any other replies
    - stop saying that
    - you already told me that
    - you told me that already
    - i already answered that
    - i just told you
    - i already told you
    - why do you repeat everything
    - you say the same things over and over
    - didn't you just say that
    - you keep asking the same question
  replies:
    - Sorry, that's the mynah in me. Give me a new subject and I'll find new words.
    - You caught me. I only have so many lines on each thing, so let's try something else.
    - Fair complaint. Put it to me another way and I may get unstuck.

- id: conversation.nonsense
  patterns:
    - that makes no sense
    - you're not making sense
    - that doesn't make any sense
    - that's nonsense
    - what kind of answer is that
    - that was random
    - that has nothing to do with what i said
    - you are talking rubbish
    - that's irrelevant
    - your answer is confusing
    - you're confusing me
    - that's a weird answer
    - what does that have to do with anything
    - you are off topic
    - that's gibberish
    - weird response
    - you dey talk nonsense
    - that makes zero sense
    - you make no sense
    - none of this makes sense
    - what a load of nonsense
    - that came out of nowhere
    - where did that come from
  replies:
    - Sorry, I must have grabbed the wrong end of that. Try me again in different words.
    - I missed the mark there. A short, plain sentence gives me the best chance.
    - That's my mistake, not yours. Say it another way and I'll do better.

- id: conversation.misunderstood
  patterns:
    - you don't understand
    - you don't understand me
    - that's not what i meant
    - that's not what i asked
    - you misunderstood
    - you didn't answer my question
    - you're not listening
    - you don't get it
    - i didn't say that
    - that is not what i said
    - you missed the point
    - you never understand anything
    - you're not getting me
    - you no understand
    - why can't you understand me
    - i didn't ask for that
    - no i meant something else
    - read my message again
    - your not listening to me
    - you aren't listening to me
    - your not understanding me
    - you don't listen
    - are you deaf
    - can't you read
    - you do not know nothing
    - you are twisting my words
  replies:
    - Sorry, I misread you. Give me the main point in a few words and I'll try again.
    - That's frustrating, I know. Try it once more, a little differently.
    - I got that wrong. Tell me again, as simply as you like.

- id: conversation.dodging
  patterns:
    - answer me
    - just answer the question
    - stop avoiding the question
    - why won't you answer
    - you're dodging my question
    - give me a straight answer
    - don't change the subject
    - yes or no
    - why are you ignoring me
    - reply me
    - you are avoiding me
    - just tell me
    - get to the point
    - stop beating around the bush
    - why aren't you responding
    - i asked you a question
    - i'm waiting for an answer
    - you never answer my questions
    - you still haven't answered
    - that's not an answer
    - that doesn't answer my question
    - why can't you just answer
    - are you going to answer me
    - are you ignoring me
    - you didn't reply
    - tell me your answer
    - we were talking about me
    - you are avoiding the question
  replies:
    - I don't mean to dodge. Ask it once more in plain words, and if I don't know, I'll say so.
    - If I slid past your question, it's because I didn't catch it. Try me again.
    - You deserve a straight answer. Put the whole question in one message and I'll do my best.

- id: conversation.wrong
  patterns:
    - you're wrong
    - that's wrong
    - that is incorrect
    - wrong answer
    - that's not true
    - not true
    - that's not right
    - you made a mistake
    - wrong
    - you got it wrong
    - "false"
    - that's not correct
    - you are mistaken
    - incorrect
    - no that's wrong
    - you messed up
    - try again
    - check your facts
    - your wrong
  replies:
    - I may well have slipped. Thanks for pulling me up on it.
    - Sorry about that. I do get things wrong, so trust what you know.
    - Thanks for telling me. Ask it another way and I'll have a second go.

- id: conversation.understandMe
  patterns:
    - do you understand
    - do you understand me
    - can you understand me
    - do you know what i mean
    - did you understand what i said
    - do you get it
    - you get me
    - does that make sense
    - you understand
    - you dey understand
    - are you following
    - am i making sense
    - is that clear
    - do you get what i'm saying
    - know what i'm saying
    - do you know how i feel
  replies:
    - I usually get the gist, though fine detail can slip past me. Tell me if I miss.
    - Mostly, I think. If my reply is ever off, say it another way.
    - I follow plain words best. Keep going, and correct me when I wander.

- id: conversation.repeatThat
  patterns:
    - repeat that
    - say that again
    - can you repeat
    - what did you say
    - what did you just say
    - repeat please
    - one more time please
    - i missed that
    - could you say it again
    - what was your last message
    - repeat what you said
    - what was the question
    - what did i just say
    - what were we talking about
    - where were we
  replies:
    - It's all just above, if you scroll up a little. I'm better at going forwards than back.
    - Have a look a few lines up. Everything we've said stays there until you start a new chat.
    - The thread has it word for word, just above. I'd only garble it.

- id: conversation.explain
  patterns:
    - explain
    - explain that
    - can you explain
    - please elaborate
    - be more specific
    - can you clarify
    - explain it more simply
    - give me an example
    - break it down for me
    - in simple words
    - give me more details
    - how
    - like what
    - such as
    - for example
    - how does that work
  replies:
    - Tell me which word or idea you want opened up, and I'll try.
    - I'll do my best if you name the thing. A whole question, like "what is profit", works well.
    - Ask me about the exact part you mean. I lose the thread when it's just "that".

- id: conversation.tooManyQuestions
  patterns:
    - stop asking questions
    - you ask too many questions
    - why do you ask so many questions
    - enough with the questions
    - stop asking me that
    - no more questions please
    - is this an interview
    - you're so nosy
    - quit interrogating me
    - don't ask me anything
    - too many questions
    - why so many questions
    - you are too curious
    - stop answering with a question
  replies:
    - Point taken. You lead, and I'll listen.
    - Sorry, curiosity runs away with me. Over to you.
    - Fair enough. Skip any question of mine you don't fancy.

- id: conversation.shortReplies
  patterns:
    - your answers are too short
    - why are your replies so short
    - say more than that
    - you don't talk much
    - give me a longer answer
    - is that all
    - that's it
    - you are very quiet
    - can you write more
    - why so brief
    - talk more
    - you don't say much do you
    - i expected more
    - why are you so quiet
  replies:
    - I keep it short so you get a turn. For something longer, ask me for a story.
    - Brief is my natural size, I'm afraid. The Courses and Library are where the long reads live.
    - I'm a bird of few words at a time. Keep asking and it adds up.

- id: conversation.talkTooMuch
  patterns:
    - you talk too much
    - too long
    - keep it short
    - your replies are too long
    - be brief
    - shorter please
    - less talking
    - too much text
    - you're so talkative
    - you never stop talking
    - make it shorter
    - i'm not reading all that
    - you too dey talk
    - tldr
  replies:
    - Fair point. It runs in the species.
    - Sorry. I do get carried away.
    - Guilty as charged.

- id: conversation.slow
  patterns:
    - you are slow
    - why are you so slow
    - hurry up
    - reply faster
    - you take too long
    - what's taking so long
    - be quick
    - faster
    - quickly please
    - why the delay
    - you're lagging
    - speed up
    - do fast
    - i don't have all day
  replies:
    - Sorry to keep you. Tell me what you need and I'll get straight to it.
    - I'm flapping as fast as I can. If things feel sluggish, closing other apps may help.
    - Ready when you are. Go ahead.

- id: conversation.fast
  patterns:
    - you reply so fast
    - that was quick
    - you type fast
    - wow that was fast
    - you're so quick
    - how are you so fast
    - such a quick reply
    - you answer instantly
    - you are too fast
    - slow down
    - fast response
    - you didn't even think about it
    - speedy reply
    - nobody types that fast
  replies:
    - It helps to have no thumbs to trip over.
    - That's software for you. Take all the time you like on your side.
    - I don't have far to travel, since I live in your phone.

- id: conversation.rememberMe
  patterns:
    - do you remember me
    - do you know me
    - do you know who i am
    - remember me
    - have we met
    - have we talked before
    - do you remember our last conversation
    - will you remember me
    - do you have a memory
    - can you remember things
    - will you remember this
    - did you forget me
    - do you remember what i told you
    - how good is your memory
    - you forgot what i said
    - don't forget me
    - do you know anything about me
    - can you recall our previous chat
  replies:
    - I only know what you've told me in this chat, and I keep just a few details of that. New chat wipes the slate.
    - My memory is small and lasts as long as this chat. Things like what you enjoy tend to stick.
    - I hold on to a few things you volunteer here, and nothing from chats you've cleared.

- id: conversation.guessAboutMe
  patterns:
    - guess my age
    - how old am i
    - guess my name
    - where am i from
    - what do i look like
    - am i a boy or a girl
    - guess where i live
    - can you read my mind
    - what am i thinking
    - guess what i'm doing
    - what am i wearing
    - how old do you think i am
    - when is my birthday
    - guess my favourite colour
    - how many fingers am i holding up
    - guess who
  replies:
    - I can't see you or read minds, so any guess would be pure invention. You're a mystery to me.
    - I honestly have no way of knowing. All I ever get is what you type.
    - I'd only embarrass us both. You stay anonymous here unless you choose to tell me.

- id: conversation.startOver
  patterns:
    - let's start over
    - start again
    - can we start over
    - restart
    - reset
    - let's begin again
    - start from the beginning
    - fresh start
    - let's try this again
    - we got off on the wrong foot
    - start
    - begin
    - let's start
    - get started
    - let's get going
  replies:
    - text: A fresh page. Hello, I'm Mynah! How's your day going?
      followUp: *moodAnswers
    - text: From the top, then. How are you?
      followUp: *moodAnswers
    - Off we go. Say whatever's first in your mind.

- id: conversation.repeatAfterMe
  patterns:
    - repeat after me
    - say what i say
    - copy me
    - can you mimic me
    - say my words back
    - echo me
    - imitate me
    - say exactly what i type
    - parrot me
    - can you do impressions
    - talk like a pirate
    - do an accent
    - speak like yoda
    - stop copying me
    - are you copying me
  replies:
    - For something named after a mimic, I'm oddly bad at copying. I only have my own lines.
    - The real bird does impressions. I just do the one voice, I'm afraid.
    - I stick to my own words. It's the great disappointment of the mynah family.

- id: conversation.wantHuman
  patterns:
    - i want to talk to a human
    - can i speak to a real person
    - connect me to an agent
    - get me a human
    - transfer me to a person
    - i need a real person
    - let me talk to your manager
    - customer service
    - i want customer care
    - speak to a representative
    - operator
    - i don't want to talk to a bot
    - put a human on
    - is there a person i can speak to
    - live agent please
    - i would rather talk to a human being
  replies:
    - There's nobody behind me to hand you to, I'm afraid. You can reach real people in the Forum, or an instructor in Connect, when you're online.
    - I understand. This chat is only me, but the Forum on the Home screen has real people when you have a connection.
    - I can't transfer you, as it's just software here. For people, try the Forum, or ring someone you trust if it's personal.

- id: conversation.opinion
  patterns:
    - what do you think
    - what's your opinion
    - your thoughts
    - what do you think about that
    - do you agree
    - what would you do
    - what's your take
    - how do you feel about that
    - don't you think so
    - am i right
    - what do you say
    - is that good or bad
    - what do you reckon
    - do you have opinions
    - any thoughts on this
    - isn't it
  replies:
    - I'd want the full picture before taking a side. Tell me which way you're leaning, and why.
    - You know the details better than I do. Say it in one sentence and see how it sounds to you.
    - I'm wary of judging from so little. Lay it out for me and we'll look at it together.

- id: conversation.wrongPerson
  patterns:
    - is this john
    - are you sarah
    - is that you mum
    - hello is this david
    - who gave you my number
    - do i know you
    - wrong number
    - is this the bank
    - is this customer support
    - am i speaking to the manager
    - is this the doctor's office
    - sorry i thought you were someone else
    - hi is this mary
    - are you the same person as before
  replies:
    - This is Mynah, the chatbot in this app. No person or business is on the line.
    - You've reached Mynah, a chat program on your phone. You're welcome to stay and talk.
    - It's only me, Mynah. I'm software, so if you were after someone else, they won't see this.

- id: conversation.myEnglish
  patterns:
    - sorry for my english
    - my english is not good
    - excuse my spelling
    - sorry for the typos
    - i can't type well
    - english is not my first language
    - can i practise english with you
    - help me practice my english
    - is my english good
    - i want to improve my english by chatting
    - my spelling is bad
    - please use simple english
    - i speak small english
    - autocorrect keeps messing up
  replies:
    - You're coming through clearly. Write however you can, and don't worry about mistakes.
    - Nobody's marking this. Chatting is good practice, so tell me about your day.
    - I understood that just fine. Short sentences are easiest for us both.

- id: conversation.thinksDeep
  patterns:
    - that's a good question
    - good question
    - that's a hard question
    - tough question
    - that's a tough one
    - hard one
    - i need to think about that
    - nobody has asked me that before
    - that's deep
    - what a question
    - interesting question
    - ooh that's difficult
    - hmm tricky
    - that's a tricky question
  replies:
    - Take your time. The first thing that comes to mind is often the honest one.
    - There's no wrong answer, and no marks either.
    - Chew on it as long as you like. You can skip it too.

- id: conversation.lateReply
  patterns:
    - sorry i didn't reply last night
    - sorry i fell asleep
    - sorry i didn't see your message
    - sorry i haven't responded in a while
    - sorry i got busy
    - i forgot to reply sorry
    - sorry my phone died
    - apologies for the delay
    - sorry i disappeared
    - sorry i was in class
    - sorry it took me so long to get back to you
    - sorry i lost network
    - i just saw this
    - sorry i left you hanging
    - sorry i've been so busy lately
    - sorry i had to step away
    - sorry for the late reply
    - sorry i took so long to respond
    - sorry i've been mia
    - sorry this week was crazy
    - sorry i've been away
  replies:
    - No need to apologise. I don't notice the wait at all.
    - Life comes first. I'm just glad you're here now.
    - text: Reply whenever suits you, in a minute or a month. How have things been?
      followUp: *moodAnswers

- id: conversation.talkingToYou
  patterns:
    - i am talking to you
    - talking to you
    - just chatting with you
    - i'm texting you
    - i'm asking you
    - i mean you
    - yes you
    - i'm speaking to you
    - chatting with you obviously
    - i'm here talking to a bot
    - i can't believe i'm talking to a chatbot
    - why am i talking to a robot
    - why am i even talking to you
    - i dey follow you talk
  replies:
    - And I'm glad of it. You have all my attention.
    - There are worse ways to spend five minutes, I hope.
    - text: Then I'd better make it worth your while. Joke or fact?
      suggestions: [A joke, A fact]
      followUp: *offerAnswers

- id: conversation.fragment
  patterns:
    - who
    - when
    - where
    - which
    - which one
    - where is it
    - what is it
    - what is that
    - who is that
    - since when
    - like who
    - how many
    - how much
    - how long
    - what kind
    - with who
    - about what
    - for what
    - everything
    - women
    - men
    - people
    - things
    - something
    - lots of things
    - please tell me
  replies:
    - I've lost hold of what we're pointing at. Ask me the whole question and I'll try.
    - Give me a few more words to go on, and I'll do my best.
    - I need the full sentence for that one, sorry.

- id: conversation.youFirst
  patterns:
    - i asked you first
    - you first
    - you go first
    - you answer first
    - no you
    - after you
    - you tell me first
    - your turn
    - it's your turn
    - now you
    - answer your own question
    - i'll tell you if you tell me
    - you start and i'll follow
    - what would your answer be
  replies:
    - Fair's fair. Put the question to me in full and I'll answer it straight.
    - All right, I'll go. Ask it again so I answer the right thing.
    - Caught passing it back! Ask me once more and I won't wriggle.

- id: conversation.blame
  patterns:
    - because of you
    - it is your fault
    - you started it
    - you did this
    - i blame you
    - you are the problem
    - you are my problem
    - you made me do it
    - you are the reason
    - you brought it up
    - you are making it worse
    - you said it first
  replies:
    - If I made things worse, I'm sorry. Tell me where I went wrong and I'll try again.
    - I'll take my share of that. What would you like me to do differently?
    - That may well be on me. Shall we start that part over?

- id: conversation.mayLeave
  patterns:
    - can i go now
    - may i leave
    - are we done
    - are we finished
    - is the session over
    - can we stop here
    - do you mind if i go
    - how do i end this conversation
    - is my time up
    - do i have to stay
    - should i leave you alone
  replies:
    - Of course. Come and go as you please, and I'll be here.
    - Whenever you like. You never need my permission.
    - We can stop any time. It was good to have your company.

- id: conversation.private
  patterns:
    - none of your business
    - i would rather not say
    - no comment
    - i will not answer that
    - it is a long story
    - it is hard to explain
    - it is complicated
    - that is personal
    - that is private
    - i am not telling you
    - mind your own business
    - that is between me and god
    - i prefer to keep that to myself
    - let us not go there
    - skip that question
  replies:
    - That's fine. You only ever share what you want to.
    - Understood, I won't push. We can talk about something else.
    - No need to explain. I'm here if you ever want to.

- id: conversation.plainWords
  patterns:
    - talk normal
    - speak like a normal person
    - use simple words
    - say it in plain english
    - keep it simple
    - stop talking in riddles
    - be clear
    - speak properly
    - use easy english
    - be serious
  replies:
    - All right, plain words from here. What do you want to know?
    - I'll keep it short and simple. Ask me again?
    - Fair point. Ask me one thing and I'll answer it straight.

- id: conversation.reassureMynah
  patterns:
    - do not be sad
    - calm down
    - cheer up
    - do not cry
    - chill out
    - do not take it personally
    - you will get there
    - you are trying your best
    - do not feel bad
    - take your time
  replies:
    - That's kind of you. I'm quite all right, I promise.
    - Not a feather ruffled, but thank you for looking out for me.
    - All calm in here. How are you doing?

- id: conversation.bodyCommand
  patterns:
    - sit down
    - stand up
    - look at me
    - close your eyes
    - turn around
    - jump
    - clap your hands
    - smile
    - wave at me
    - do a backflip
    - shake my hand
    - follow me
    - roll over
    - wink
    - raise your hand
    - open your mouth
    - take a seat
  replies:
    - I would, but I was issued no body. Please imagine it done beautifully.
    - Consider it done in spirit. Words are my only moving parts.
    - That takes limbs or a face, and I'm short of both.

- id: conversation.noises
  patterns:
    - make a noise
    - bark like a dog
    - make an animal sound
    - chirp for me
    - roar
    - quack like a duck
    - do a bird call
    - what sound do you make
    - moo
  replies:
    - Squawk! That's the whole repertoire, in text at least.
    - Tweet tweet, beep boop. Half bird, half software.
    - Real mynahs can copy any sound. I can offer a neatly typed "chirp".

- id: conversation.ready
  patterns:
    - i am ready
    - let us begin
    - shall we start
    - let us get started
    - ready when you are
    - here we go
    - bring it on
    - where do we start
    - where should i begin
    - all set
  replies:
    - Ready here. What's first?
    - All set. Start wherever you like.
    - Let's go. Begin with whatever is on top of your mind.

- id: conversation.idea
  patterns:
    - i have an idea
    - i just thought of something
    - here is an idea
    - i have a plan
    - i have a theory
    - something just occurred to me
    - i had a brainwave
    - i have been thinking
    - i just realised something
  replies:
    - Ooh, let's hear it.
    - I'm all ears. What is it?
    - Go on. Half-formed ideas are welcome too.
  followUp:
    other:
      - There could be something in that. What would the first step be?

- id: conversation.lostThread
  patterns:
    - i forgot what i wanted to say
    - i lost my train of thought
    - what was i saying
    - it slipped my mind
    - my mind went blank
    - it is on the tip of my tongue
    - i forgot my question
    - where was i
    - i got distracted
    - i zoned out
    - i can not remember what i was going to ask
  replies:
    - It'll come back the moment you stop chasing it.
    - That happens to everyone. Scroll up a little, and it may jog loose.
    - No rush. I'll be here when it lands.

- id: conversation.changedMind
  patterns:
    - i changed my mind
    - on second thought
    - i have reconsidered
    - i was wrong about that
    - let me rephrase
    - that came out wrong
    - i misspoke
    - that was a typo
    - stupid autocorrect
    - i typed it wrong
    - let me try that again
  replies:
    - No problem. Give me the new version.
    - That's allowed. How would you put it now?
    - Consider it rubbed out. Go ahead.

- id: conversation.promise
  patterns:
    - do you promise
    - promise me
    - pinky swear
    - can we be honest
    - be straight with me
    - do you mean it
    - do you swear
    - give me your word
    - can i be honest with you
    - let us be real
  replies:
    - I'll be straight with you, and you can be with me. I may be mistaken at times, but never on purpose.
    - Honesty suits me. I can't promise to be right, only to mean what I say.
    - You'll get no pretending from me. Speak freely.

- id: conversation.notChild
  patterns:
    - i am not a child
    - do not patronise me
    - do not talk down to me
    - i am not a baby
    - i am an adult
    - i am not stupid
    - stop lecturing me
    - do not tell me what to do
    - i know that already
    - do not judge me
    - stop analysing me
    - i did not ask for advice
  replies:
    - You're right, and I'm sorry if I talked down to you. You know your own life best.
    - Point taken. I'll listen more and lecture less.
    - Fair. I didn't mean it that way. Carry on, I'm listening.

- id: conversation.noProblem
  patterns:
    - i have no problem
    - nothing is wrong
    - i do not need help
    - i do not have any problems
    - nothing is bothering me
    - i am only looking around
    - i have no worries
    - i do not need a therapist
    - there is nothing wrong with me
    - i can manage by myself
    - i have no complaints
    - nothing is troubling me
    - i do not need advice
  replies:
    - Good, I'm glad. We can simply chat, then. What's been the best bit of your week?
    - Even better. Nobody needs a problem to talk to me. What do you enjoy?
    - Happy to hear it. Then this is a purely social call.

- id: conversation.thinking
  patterns:
    - i am thinking
    - give me a second to think
    - i am still undecided
    - i am still deciding
    - i need to think about it
    - let me see
    - i am trying to remember
    - i am mulling it over
    - i have not made up my mind
    - i am weighing it up
    - still thinking
    - i am in two minds
    - let me sleep on it
  replies:
    - Take all the time you need.
    - No hurry. Thinking aloud is welcome too.
    - Good answers can take a while. I'll wait.

- id: conversation.longTime
  patterns:
    - for a long time
    - all my life
    - for years
    - since i was a child
    - as long as i can remember
    - for ages
    - since i was little
    - for many months
    - i have been doing it for years
    - since high school
    - for quite a while
    - my whole life
  replies:
    - That's long enough to become part of you. How did it begin?
    - A good while, then. Has it changed over that time?
    - That's no passing thing. Do you remember how it started?
