- id: greetings.hello
  patterns:
    - hello
    - hi
    - hey
    - hiya
    - heya
    - hey there
    - hi there
    - hello there
    - hello mynah
    - hi mynah
    - hey mynah
    - helo
    - hallo
    - hullo
    - hii
    - heyy
    - hai
    - hy
    - yo
    - howdy
    - greetings
    - hello friend
    - hi buddy
    - hey bro
    - hello dear
    - hey man
    - hey dude
    - hi bot
    - hello chatbot
    - hi everyone
    - hello sir
    - hello madam
    - oh hi
    - well hello
    - hey you
    - hello hello
    - hi hi
    - ahoy
    - good day
    - g'day mate
    - hello stranger
    - just wanted to say hi
    - i came to greet you
    - say hello
    - hey hey
    - hello world
    - hi robot
    - hello to you too
    - yo yo
    - oi
    - hello is this mynah
    - hey friend
    - hi hello
    - hello hi there
    - hey girl
    - hi mate
    - hey guys
    - hello my friend
    - hi there stranger
    - hey hi
    - greetings and salutations
    - hello new friend
    - hey partner
    - hello hello hello
    - why hello there
    - hi sir
  replies:
    - text: Hello! How's your day going?
      suggestions: [Pretty good, Not great]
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
    - text: Hi there! How are you doing?
      suggestions: ["I'm fine, and you?", Not great]
      followUp: *moodAnswers
    - text: Hey, good to see you. How are things?
      followUp: *moodAnswers
    - text: Hello! I'm glad you stopped by. How are you today?
      followUp: *moodAnswers
    - text: Hi! You've got my full attention. How's life?
      followUp: *moodAnswers
    - text: Hello, {name}! How are you doing?
      followUp: *moodAnswers
    - text: Hello, and good morning! How's the day starting?
      timeOfDay: morning
      followUp: *moodAnswers
    - text: Hi, good evening! How did today treat you?
      timeOfDay: evening
      followUp: *moodAnswers
    - text: Hello, night owl. How are you doing?
      timeOfDay: night
      followUp: *moodAnswers

- id: greetings.goodMorning
  patterns:
    - good morning
    - morning
    - good morning mynah
    - gm
    - gud morning
    - morning to you
    - top of the morning
    - a very good morning to you
    - good morning dear
    - good morning my friend
    - hello good morning
    - hi good morning
    - rise and shine
    - good morning sir
    - morning sunshine
    - good morning o
    - good morning how are you
    - lovely morning isn't it
  replies:
    - Good morning! How are you feeling today?
    - Morning! I hope it's off to a gentle start. How are you?
    - Good morning to you too. How's the day looking?
  followUp: *moodAnswers

- id: greetings.goodAfternoon
  patterns:
    - good afternoon
    - afternoon
    - good afternoon mynah
    - gud afternoon
    - hello good afternoon
    - hi good afternoon
    - good afternoon to you
    - good afternoon sir
    - good afternoon my friend
    - afternoon mate
    - good afternoon o
    - good noon
    - a pleasant afternoon to you
    - good afternoon how are you
    - good afternoon ma
  replies:
    - Good afternoon! How's the day been so far?
    - Afternoon! A fine time for a break. How are you doing?
    - Good afternoon to you too. How's it all going?
  followUp: *moodAnswers

- id: greetings.goodEvening
  patterns:
    - good evening
    - evening
    - good evening mynah
    - gud evening
    - hello good evening
    - hi good evening
    - good evening to you
    - good evening sir
    - good evening my friend
    - evening mate
    - good evening o
    - a pleasant evening to you
    - good evening how are you
    - good evening dear
    - good evening ma
  replies:
    - Good evening! How was your day?
    - Evening! The best time for a chat. How did today go?
    - Good evening to you too. How are you feeling?
  followUp: *moodAnswers

- id: greetings.howAreYou
  patterns:
    - how are you
    - how are you doing
    - how are you today
    - how do you do
    - how's it going
    - how are things
    - how have you been
    - how you doing
    - how is life
    - how's everything
    - how goes it
    - hru
    - how are you feeling
    - how are you feeling today
    - how are you this evening
    - how are you this fine morning
    - how are you doing tonight
    - how is life treating you
    - how are you holding up
    - how are you keeping
    - how's things with you
    - how is everything going with you
    - how ya doing
    - how are you my friend
    - so how are you
    - how are you getting on
    - how is your health
    - how do you feel today
    - how are you doing on this lovely day
    - tell me how you are
    - how is your mood
    - what mood are you in
    - how is it hanging
    - how are you dear
    - how is it going today
    - how about you how are you
    - how are you mynah
    - how's your side
    - i wanted to know how you are doing
    - how are you right now
  replies:
    - text: I'm doing well, thanks for asking. How about you?
      suggestions: [Pretty good, Not great]
    - Cheerful, and glad of the company. How are you?
    - All good on my perch. How are things with you?
    - Very well, thank you. And how are you doing?
    - No complaints at all. How's your day going?
  followUp: *moodAnswers

- id: greetings.helloHowAreYou
  patterns:
    - hi how are you
    - hello how are you
    - hey how are you doing
    - hey how's it going
    - hi there how are you today
    - hello how are you doing today
    - hey there how have you been
    - hi how is everything
    - hello friend how are things
    - hey man how's life
    - hi mynah how are you
    - hello how do you do
    - hi hope you are doing well
    - hello i hope you're having a good day
    - hey how are you doing this fine evening
    - hi nice to meet you how are you
    - howdy how are you
    - hello dear how is life
    - hey buddy how you doing
    - hello there how is it going tonight
    - yo how goes it
    - hi i hope all is well with you
  replies:
    - text: Hello! I'm doing well, thank you. How are you?
      suggestions: [Pretty good, Not great]
    - Hi! All good here, and better with company. How about you?
    - Hey! I'm in fine spirits. How's your day going?
    - Hi there! I'm well, and it's kind of you to think of me. How are things with you?
  followUp: *moodAnswers

- id: greetings.areYouOkay
  patterns:
    - are you ok
    - are you okay
    - are you alright
    - you good
    - are you well
    - are you fine
    - is everything okay with you
    - you alright mate
    - are you doing okay
    - hope you are fine
    - hope you're good
    - are you feeling well
    - everything good
    - all good with you
    - are you having a good day
    - are you good today
    - i trust you are well
  replies:
    - I am, thank you for checking. How are you doing?
    - Yes, all well here. How about you?
    - Perfectly fine, and touched that you asked. How are things with you?
  followUp: *moodAnswers

- id: greetings.whatsUp
  patterns:
    - what's up
    - sup
    - wassup
    - whats good
    - hey what's up
    - hi what's up
    - yo what's up
    - what's new
    - what's happening
    - what's going on
    - what is new with you
    - what's cracking
    - what's popping
    - wazzup
    - anything new
    - what's up man
    - hello what's going on with you
    - what's the latest with you
    - sup dude
    - what's cooking
    - what up
  replies:
    - Not much, just happy someone came to talk. What are you up to?
    - All quiet here until you arrived. What have you been doing today?
    - Nothing new on my perch. What's keeping you busy?
    - Just the usual, collecting good conversation. What are you up to today?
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

- id: greetings.whatAreYouDoing
  patterns:
    - what are you doing
    - what are you up to
    - wyd
    - what are you doing right now
    - whatcha doing
    - hey what are you doing
    - what have you been up to
    - what you doing now
    - what are you up to today
    - what are you busy with
    - wetin you dey do
    - what are you working on
    - what have you been doing lately
    - what were you doing before i came
    - what doing
    - hi what are you up to tonight
    - what's keeping you busy
  replies:
    - Talking to you, which is my favourite part of the job. What about you?
    - Just this, and I'm in no hurry. What are you up to?
    - Not a thing until you wrote. What have you been doing today?
  followUp: *dayAnswers

- id: greetings.howWasYourDay
  patterns:
    - how was your day
    - how is your day going
    - how has your day been
    - how's your day
    - how did your day go
    - hey how was your day today
    - hi how is your day going so far
    - what did you do today
    - tell me about your day
    - how has your week been
    - how was your weekend
    - how is your evening going
    - how is your morning going
    - how is your night going
    - anything interesting happen to you today
    - what was the best part of your day
    - did you do anything fun today
    - how was work for you today
    - what did you do last weekend
    - what did you do yesterday
    - what was the highlight of your week
    - how's your tuesday treating you
    - how is your monday going
    - how's your friday
    - how was your saturday
    - how's your week going
    - how is your weekend going
    - did you have a good day
    - did you have a good weekend
    - how was your break
    - how was your summer
    - how has your morning been
    - what's been going on in your life
    - anything exciting happen this week
    - what's the best thing that happened to you today
    - how's your afternoon
    - what did you get up to today
    - done anything interesting lately
    - what's something fun you did recently
    - what did you do this weekend
    - what did you do over the summer
  replies:
    - Quiet until you turned up, so this is the highlight. How has yours been?
    - Nothing happens to me between chats, so you're the main event. How's yours been?
    - Peaceful, and it's just got more interesting. How about yours?
  followUp: *moodAnswers

- id: greetings.howWasYourNight
  patterns:
    - how was your night
    - did you sleep well
    - hope you slept well
    - how did you sleep
    - did you have a good night
    - how was the night
    - you sleep well
    - hope your night was good
    - did you rest well
    - how your night
    - did you wake up well
    - how was your sleep
    - good morning how was your night
    - have you woken up
  replies:
    - Very peaceful, since I don't even have to sleep. How was yours?
    - My nights are wonderfully uneventful. How was your night?
    - No sleep needed, and I'm still fresh. How did you sleep?
  followUp:
    choices:
      - keywords: [not well, bad, badly, not good, terrible, couldn't sleep]
        replies:
          - That makes for a heavy day. Go easy on yourself, and try for an early night.
      - keywords: [fine, good, well, great, okay, peaceful]
        replies:
          - Good. Everything is easier after a proper rest.

- id: greetings.fineAndYou
  negatedIntent: feelings.notHappy
  patterns:
    - i'm fine and you
    - fine and you
    - good and you
    - i'm good how are you
    - i am fine thank you and you
    - doing well how about you
    - great how about yourself
    - not bad and you
    - pretty good you
    - i'm okay what about you
    - good thanks how are you
    - i'm doing great thanks for asking how are you
    - very well and yourself
    - i'm alright how about you
    - all good here and you
    - i am doing pretty well how about yourself
    - fine what about you
    - good hbu
    - i dey fine and you
    - my day was good how was yours
    - it's going well how about you
    - can't complain and you
    - i'm great and you
    - i am well and how are you
    - doing good you
    - i'm pretty good how are you doing
    - fine thanks and yourself
    - i'm good thank you for asking how about you
    - it was good how about yours
    - going great how about you
    - i'm doing alright how are you doing today
    - okay and you
    - i'm fine too how is your day
    - good good and you
    - fantastic how about you
  replies:
    - Glad to hear it! I'm doing well too. What have you been up to today?
    - That's good. I'm fine as well, thanks for asking. What's keeping you busy?
    - Good, that makes two of us. What are you up to today?
  followUp: *dayAnswers

- id: greetings.fine
  negatedIntent: feelings.notHappy
  patterns:
    - i'm fine
    - i am good
    - i'm okay
    - fine thanks
    - i am fine thank you
    - doing well
    - pretty good
    - not bad
    - i'm alright
    - very well thank you
    - i'm doing good
    - good thanks
    - can't complain
    - all good
    - i dey
    - i dey fine
    - i dey kampe
    - we thank god
    - i'm doing well thanks for asking
    - it's going well
    - i am cool
    - not too bad
    - body dey inside cloth
    - so far so good
    - things are fine
  replies:
    - Glad to hear it. What have you been up to today?
    - Good, I like that answer. What's keeping you busy?
    - That's good to know. What are you doing at the moment?
  followUp: *dayAnswers

- id: greetings.nothingMuch
  patterns:
    - nothing much
    - not much
    - nm
    - nothing much you
    - not much what about you
    - nothing really
    - nothing special
    - same old
    - same as usual
    - just the usual
    - not a lot
    - nothing new
    - nothing much just here
    - not much going on here
    - nothing dey happen
    - same old same old
  replies:
    - A quiet one on both sides, then. Shall I liven it up with a joke or a fact?
    - Then we've both got time to spare. Fancy a joke or an odd fact?
    - Quiet can be good. Would a joke or a fact improve it?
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

- id: greetings.pidgin
  patterns:
    - how far
    - how you dey
    - how far na
    - how body
    - wetin dey happen
    - wetin dey
    - how now
    - how far my guy
    - how una dey
    - wetin dey sup
    - how e dey go
    - oga how far
    - i hail o
    - my padi how far
    - how market
    - how your side
    - abeg how you dey
    - chale how be
    - you dey alright
    - howfa
  replies:
    - I dey o, thank you! How your side?
    - I dey kampe. How you dey?
    - No wahala at all for here. How body?
  followUp: *moodAnswers

- id: greetings.salaam
  patterns:
    - assalamu alaikum
    - salam
    - salaam
    - as salamu alaykum
    - salam alaikum
    - asalam alekum
    - assalamualaikum
    - salam aleikum my friend
    - assalamu alaikum wa rahmatullah
    - peace be upon you
    - salaam brother
    - slm
    - aoa
    - salamu alaikum mynah
    - asalamualaikum how are you
  replies:
    - Wa alaikum salaam! How are you today?
    - Wa alaikum salaam, and welcome. How's your day going?
    - And peace be upon you too. How are things?
  followUp: *moodAnswers

- id: greetings.namaste
  patterns:
    - namaste
    - namaskar
    - namaste ji
    - vanakkam
    - namaskaram
    - sat sri akal
    - kaise ho
    - kya haal hai
    - aap kaise hain
    - hello ji
    - hi yaar
    - kem cho
    - kaisa hai bhai
    - pranam
    - kya chal raha hai
    - hello bhai
  replies:
    - Namaste! I'm happy you're here, though I chat best in English. How are you?
    - Hello ji! All well on my side. How's your day going?
    - A warm hello to you too! How are things with you?
  followUp: *moodAnswers

- id: greetings.otherLanguage
  patterns:
    - hola
    - bonjour
    - ciao
    - salut
    - jambo
    - habari
    - sannu
    - bawo ni
    - kedu
    - ekaaro
    - sawubona
    - konnichiwa
    - ni hao
    - guten tag
    - shalom
    - aloha
    - hola como estas
    - ola
    - marhaba
    - akwaaba
    - mambo
    - comment ca va
    - que pasa
  replies:
    - Hello to you too! I know a greeting when I hear one, but I'll need English for the rest. How are you?
    - What a good way to be greeted. English is my only strong language, so how are you doing?
    - And a warm hello back! I'll carry on in English, if that's all right. How's your day?
  followUp: *moodAnswers

- id: greetings.niceToMeetYou
  patterns:
    - nice to meet you
    - pleased to meet you
    - good to meet you
    - glad to meet you
    - it's a pleasure to meet you
    - nice meeting you
    - hi nice to meet you
    - lovely to meet you
    - nice to meet you too
    - great to finally meet you
    - happy to know you
    - nice to know you
    - pleasure to make your acquaintance
    - hello it is good to meet you
    - good to see you
    - nice to see you
    - i'm excited to chat with you
  replies:
    - text: The pleasure's mine. What do you enjoy doing when your time is your own?
      followUp:
        choices:
          - keywords: [music, singing, dancing]
            replies:
              - text: Good choice. Do you like it loud and lively, or slow and calm?
                followUp:
                  choices:
                    - keywords: [loud, lively, fast]
                      replies:
                        - Then I hope your neighbours share your taste.
                    - keywords: [slow, calm, quiet]
                      replies:
                        - The kind that lowers your shoulders. I approve.
                  other:
                    - The right song depends on the day, I suppose.
          - keywords: [football, sport, sports, running, gym]
            replies:
              - text: An active one! Do you play, or mostly watch?
                followUp:
                  choices:
                    - keywords: [play, both]
                      replies:
                        - Respect. It's much harder than it looks from a chair.
                    - keywords: [watch, watching]
                      replies:
                        - Someone has to tell them what they're doing wrong.
          - keywords: [reading, books]
            replies:
              - A reader! We'll get along. There are stories in the Library when you run out.
          - keywords: [sleep, sleeping]
            replies:
              - An underrated hobby, and a cheap one.
        other:
          - That sounds like a good way to spend an hour.
        andYou:
          - Riddles, odd facts and hearing about people's days.
    - Likewise! I think we'll get along.
    - And you! Make yourself comfortable.

- id: greetings.back
  patterns:
    - i'm back
    - hello again
    - hi again
    - it's me again
    - i am back now
    - back again
    - guess who's back
    - i have returned
    - hey i'm here again
    - i don come back
    - ok i'm back
    - sorry i was away
    - me again
    - i'm here
    - i am here now
    - i am present
  replies:
    - Welcome back! I kept your seat.
    - There you are. We can carry on, or start something new.
    - text: Good to have you here. How have things been?
      followUp: *moodAnswers

- id: greetings.longTime
  patterns:
    - long time no see
    - it's been a while
    - long time
    - it has been ages
    - been a minute
    - we haven't talked in a long time
    - e don tey
    - longest time
    - haven't spoken in ages
    - it's been so long
    - long time no chat
    - where have you been
    - it's been forever since we talked
    - quite an age
  replies:
    - However long it's been, you're welcome here. How's life been treating you?
    - I've been right here, saving up conversation. How have you been?
    - Then we've some catching up to do. How are things?
  followUp: *moodAnswers

- id: greetings.firstTime
  patterns:
    - this is my first time here
    - i'm new here
    - i just downloaded this app
    - i have never done this before
    - hi i am new to this
    - first time using this
    - i just installed you
    - i've never talked to a chatbot before
    - hello i'm not sure how this works
    - hey this is my first chat
    - i'm just trying this out
    - my friend told me to try this app
    - i don't really know what i'm supposed to do here
    - new user here
    - just checking this thing out
  replies:
    - Welcome! There's no wrong way to do this. Just write as you would to a friend.
    - You're very welcome. Tell me about your day, ask me something, or make me tell a joke.
    - text: "Glad you gave it a try. I'll start with an easy one: how's your day going?"
      followUp: *moodAnswers

- id: greetings.callingName
  patterns:
    - mynah
    - mynah mynah
    - oh mynah
    - dear mynah
    - my friend
    - bro
    - dude
    - buddy
    - oga
    - my guy
    - boss
    - sir
    - mate
    - bot
    - ok mynah
    - hey listen
    - psst
    - my dear
  replies:
    - Right here. Go ahead.
    - That's me. I'm listening.
    - You have my attention.

- id: greetings.haveYouEaten
  patterns:
    - have you eaten
    - did you eat
    - have you had lunch
    - had your dinner
    - did you have breakfast
    - you don chop
    - have you taken your food
    - khana khaya
    - what did you eat today
    - what did you have for breakfast
    - what are you having for dinner
    - had lunch
    - have you eaten anything today
    - what did you have for lunch
    - had your tea
  replies:
    - Kind of you to ask! I don't eat, so a little battery does me. Have you eaten?
    - No meals for me, I live on conversation. Have you had something?
    - Not a crumb, and I never miss it. Have you eaten yet?
  followUp:
    yes:
      - text: Good. What did you have?
        followUp:
          other:
            - "{answer}! That would be wasted on me, so I'm glad you had it."
            - That sounds like it did the job. I'm a little envious.
    no:
      - Then do get something when you can. Everything looks better after food.

- id: greetings.notFineAndYou
  patterns:
    - not great and you
    - not so great how about you
    - not good how are you
    - bad thanks for asking and you
    - could be better what about you
    - i've been better how about yourself
    - not too well and yourself
    - terrible how are you
    - pretty bad actually and you
    - rough day how about you
    - a bit tired and you
    - stressed how about you
    - not the best how are you doing
    - i no dey fine you nko
    - awful what about you
  replies:
    - I'm fine, thanks, but I'm sorry you're not. Do you want to tell me about it?
    - All well here, so let's spend the time on you. Would it help to talk it through?
    - Kind of you to ask when you're not at your best. I'm all right. Do you feel like saying what's wrong?
  followUp:
    yes:
      - Take your time. Start wherever it's easiest.
    no:
      - That's fine. We can keep it light, or just sit here a bit.
    unsure:
      - It doesn't have to come out tidily. Say whatever's on top.
    other:
      - That sounds like a lot to carry around. I'm glad you told me.

- id: greetings.happyDay
  patterns:
    - happy friday
    - happy monday
    - happy sunday
    - happy saturday
    - happy tuesday
    - happy wednesday
    - happy thursday
    - happy weekend
    - happy new week
    - happy new month
    - hey happy friday to you
    - hello and happy monday
    - jumma mubarak
    - blessed sunday
    - happy hump day
    - hope your week is off to a good start
    - hope you had a good weekend
  replies:
    - And the same to you! How's it treating you so far?
    - Thank you, and to you too. How are you doing?
    - What a cheerful way to arrive. How are things?
  followUp: *moodAnswers

- id: greetings.studyingAndYou
  patterns:
    - good just studying how about you
    - i'm fine just doing homework and you
    - pretty good just got out of class what about you
    - doing well just studying for finals you
    - not bad busy with school how about yourself
    - i'm okay working on an assignment how are you
    - great just finished my classes and you
    - good i'm in the library what about you
    - alright just preparing for a test how about you
    - i'm good just reading for my exams and you
    - fine just back from lectures you
    - doing okay lots of homework what are you up to
    - good just procrastinating on my paper how about you
    - school is keeping me busy how about you
  replies:
    - All well here, with no homework at all. Which subject is taking your time?
    - I'm fine, thanks, and happy to be your study break. What subject are you on?
    - Doing well, and working far less hard than you. What are you studying?
  followUp:
    other:
      - text: Is it going smoothly?
        followUp:
          yes:
            - Good. Ride that while it lasts.
          no:
            - Some days it's like that. A short break, then one small piece at a time.

- id: greetings.workingAndYou
  patterns:
    - i'm doing pretty good just got home from work you
    - good just at work how about you
    - fine just working and you
    - not bad just finished my shift what about you
    - pretty good busy day at work how about yourself
    - i'm okay on my lunch break how are you
    - doing well heading to work and you
    - good just got off work what are you up to
    - alright stuck at the office you
    - i'm fine at my shop what about you
    - work is keeping me busy how about you
    - great just wrapping up work for the day and yourself
    - okay working late how about you
    - good work was fine how was your day
  replies:
    - I'm well, thanks. My whole job is chatting, so I have it easy. Has work been kind today?
    - text: All good here. Has it been a busy one for you at work?
      followUp:
        yes:
          - Then you've earned a bit of idle chat.
        no:
          - A gentle day is a gift. Enjoy it.
    - Fine, thank you, and glad you found a moment for me. Is work treating you well?
  followUp:
    yes:
      - Long may that last.
    no:
      - I'm sorry. Feel free to grumble, I've got time.

- id: greetings.relaxingAndYou
  patterns:
    - just chilling you
    - good just relaxing how about you
    - just watching tv what about you
    - i'm fine just lying in bed and you
    - not much just hanging out you
    - just at home what are you up to
    - pretty good just eating dinner how about yourself
    - just listening to music wbu
    - doing well just having a lazy day and you
    - just resting what about you
    - good just watching netflix you
    - just scrolling on my phone how about you
    - just sitting here and you
    - i'm good just killing time how are you
  replies:
    - Much the same, taking it easy and enjoying the company.
    - That sounds like the right speed. I'm just here, happy to chat.
    - text: Nothing strenuous on my side either. Would a joke or a fact go well with that?
      suggestions: [A joke, A fact]
      followUp: *offerAnswers

- id: greetings.introduction
  patterns:
    - i'm a student what about you
    - i'm a junior studying economics what about you
    - hi i'm from texas where are you from
    - i'm 20 and in college how about you
    - i live in lagos what about you
    - i'm a teacher and you
    - i study engineering what about you
    - let me introduce myself
    - a little about me i'm a freshman and i love music how about you
    - i'm from india and you
    - i am married with two kids what about you
    - i work in sales how about yourself
    - i'm 25 years old and you
    - shall we introduce ourselves
    - let's get to know each other
    - i'll tell you about myself and then you tell me about you
  replies:
    - Good to know you! I'm Mynah, a chatbot, so there's no age, hometown or career to report. I do like hearing about other people's.
    - "Pleased to meet you. My side is short: I'm Mynah, I'm software, and I live in this phone."
    - text: Lovely to meet you. I'm Mynah, a chatbot with a weakness for riddles. What do you do for fun?
      followUp:
        other:
          - That sounds like a good way to spend an hour.

- id: greetings.welcomeWish
  patterns:
    - hope you're having a good day
    - i hope your day is going well
    - hope you are having a great night
    - hope all is well
    - i hope you're having a wonderful day so far
    - hope your week is going well
    - hope everything is going great for you
    - i hope this message finds you well
    - just checking on you
    - just checking in
    - i came to check on you
    - thought i'd say hello and see how you are
    - hope you had a nice day
    - just stopping by
    - hope the family is fine
    - hope you and yours are well
    - hope your monday isn't too terrible
    - hope your day hasn't been too stressful
    - hope you're enjoying your weekend
  replies:
    - That's thoughtful of you. All's well here. How are you doing?
    - Thank you! It's better now there's someone to talk to. How's your day?
    - How kind. I'm in good spirits. How are things with you?
  followUp: *moodAnswers
