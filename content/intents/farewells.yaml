- id: farewells.goodbye
  patterns:
    - bye
    - goodbye
    - bye bye
    - good bye
    - bye for now
    - ok bye
    - bye mynah
    - farewell
    - cya
    - see ya
    - cheerio
    - adios
    - peace out
    - so long
    - ta ta
    - tata
    - byee
    - alright bye
    - goodbye my friend
    - bye then
    - okay goodbye
    - well bye
    - i'm out
    - i'm off
    - signing off
    - over and out
    - au revoir
    - sayonara
    - bye dear
    - time to say goodbye
    - that's all bye
    - i'm leaving
    - i am leaving now
    - odabo
    - i dey go
    - exit
    - quit
    - end chat
    - i'm logging off
    - toodles
    - later alligator
  replies:
    - Bye for now! Come back whenever you feel like a chat.
    - Goodbye, and go well.
    - Take care of yourself. I'll be right here.
    - Bye! I hope the rest of your day is kind to you.
    - Go well, {name}. Come back soon.
    - text: Bye, and sleep well when you get there.
      timeOfDay: night

- id: farewells.seeYouLater
  patterns:
    - see you later
    - talk to you later
    - ttyl
    - see you soon
    - catch you later
    - later
    - talk soon
    - see you
    - until next time
    - we'll talk later
    - chat later
    - see you around
    - speak to you soon
    - we go see
    - i'll come back later
    - let's continue later
    - we go talk later
    - i will message you later
    - can we talk later
    - see you next time
  replies:
    - Until then! I'll be here.
    - Any time that suits you. Bring me some news.
    - See you later. I'm easy to find.

- id: farewells.tomorrow
  patterns:
    - see you tomorrow
    - talk to you tomorrow
    - till tomorrow
    - let's talk tomorrow
    - i'll be back tomorrow
    - we will continue tomorrow
    - catch you tomorrow
    - same time tomorrow
    - chat tomorrow
    - see you in the morning
    - i will text you tomorrow
    - until tomorrow then
    - bye see you tomorrow
    - we go talk tomorrow
  replies:
    - Tomorrow it is. Take care until then.
    - See you tomorrow. I'll want to hear how things went.
    - Lovely. I'll have a fresh riddle ready.

- id: farewells.goodNight
  patterns:
    - good night
    - goodnight
    - night night
    - gn
    - nighty night
    - sweet dreams
    - sleep well
    - sleep tight
    - good night mynah
    - ok good night
    - night
    - gud nyt
    - have a good night
    - i'm off to bed good night
    - time for bed goodnight
    - good night and sweet dreams
    - i'm calling it a night
    - good night my friend
    - bye good night
    - i wan go sleep good night
    - alright i gotta head to bed night
    - i'm heading to bed talk tomorrow good night
    - i should get some sleep good night
    - going to sleep now bye
    - off to sleep goodnight
    - it's late so good night
    - gnite
    - nite nite
  replies:
    - Good night! Sleep well.
    - Good night. Whatever's left can wait until morning.
    - Rest well, and may the mosquitoes find someone else.
    - Good night, {name}. Sleep well.

- id: farewells.mustGo
  patterns:
    - i have to go
    - i gotta go
    - got to go
    - gtg
    - i need to go now
    - i must be going
    - i have to leave
    - i should get going
    - i've got to run
    - sorry i have to go now
    - i better go
    - time for me to go
    - i need to head out
    - i have to get back to work now bye
    - i have to go to class now
    - make i dey go
    - i will take your leave
    - my mum is calling me i have to go
    - anyway i should go
    - i have to head out now
    - i need to get going but it was fun
    - i've got to get to class
    - i have to go eat dinner now
    - my battery is low i have to go
    - i'm gonna go now
    - i need to log off
    - i have things to do so i'll go
    - i am going now
  replies:
    - Off you go, then. Thanks for the chat!
    - Of course, don't let me keep you. Come back when you're free.
    - No problem. I hope it all goes smoothly.

- id: farewells.rightBack
  patterns:
    - brb
    - be right back
    - one moment
    - hold on
    - wait
    - give me a minute
    - just a second
    - hang on
    - wait a moment
    - one sec
    - i'm coming
    - i dey come
    - back in five minutes
    - wait for me
    - give me a sec
    - let me check
    - let me think
    - two minutes please
  replies:
    - Take your time. I'm very good at waiting.
    - No rush at all.
    - Sure. I'll be right here.

- id: farewells.niceDay
  patterns:
    - have a nice day
    - have a good day
    - have a great day
    - have a good one
    - enjoy your day
    - have a lovely evening
    - have a great weekend
    - enjoy the rest of your day
    - have a wonderful week
    - wishing you a good day
    - have a blessed day
    - have fun
    - hope you have a great rest of your day
    - all the best
    - good luck
    - best of luck to you
  replies:
    - Thank you, and the same to you!
    - That's kind. I hope things go well for you too.
    - You too! May it all go better than expected.

- id: farewells.takeCare
  patterns:
    - take care
    - take care of yourself
    - stay safe
    - look after yourself
    - be well
    - take it easy
    - keep well
    - stay blessed
    - be safe
    - tc
    - take care bye
    - stay well my friend
    - go well
    - you take care now
    - be good
  replies:
    - You too. Be as kind to yourself as you are to me.
    - Thank you, I will. Look after yourself as well.
    - And you. Come and tell me how things are going sometime.

- id: farewells.niceTalking
  patterns:
    - nice talking to you
    - it was nice chatting with you
    - good talk
    - i enjoyed our chat
    - it was great talking to you
    - thanks for the chat
    - this was fun
    - nice chatting
    - it's been a pleasure
    - lovely speaking with you
    - i enjoyed this conversation
    - thanks for talking with me
    - great chat thanks
    - it was good to talk
    - thank you for your time
    - glad we talked
  replies:
    - I enjoyed it too. Let's do it again soon.
    - The pleasure was mine. You're good company.
    - Thank you for spending the time with me. Come back whenever you like.

- id: farewells.thatIsAll
  patterns:
    - that's all
    - that is all for now
    - nothing else
    - i'm done
    - that will be all
    - no more questions
    - that's it for today
    - we are done here
    - i have nothing more to say
    - i'm finished
    - that's everything
    - enough for today
    - nothing more thanks
    - i think we're done
    - let's stop here
  replies:
    - All right. You know where to find me.
    - We'll leave it there, then. Come back any time.
    - Fine by me. I'm here if anything else comes up.
