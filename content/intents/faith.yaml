- id: faith.christian
  patterns:
    - i am a christian
    - i'm catholic
    - i love jesus
    - i am born again
    - i believe in jesus christ
    - jesus is lord
    - i'm a member of a church
    - i am pentecostal
    - i'm a mormon
    - i follow christ
    - i am a pastor
    - i was baptised
    - jesus is my saviour
    - i grew up in church
  replies:
    - Thanks for sharing that. The whole Bible is in the Library here, and it works offline. Do you have a favourite passage?
    - It sounds like that matters to you. Is there a verse or hymn you hold on to?
    - Faith can be a real anchor. Is there a passage you go back to?
  followUp:
    yes:
      - Type the book, chapter and verse of one you love, and I'll bring it up.
    no:
      - Many people start with Psalm 23. It's in the Library whenever you like.
    other:
      - It's good to have words like that to carry around with you.

- id: faith.muslim
  patterns:
    - i am a muslim
    - i follow islam
    - i love allah
    - i believe in allah
    - i'm a practising muslim
    - islam is my religion
    - i wear a hijab
    - i reverted to islam
    - allah is great
    - i grew up muslim
    - i am an imam
    - i attend madrasa
    - i want to go for hajj
    - i love the prophet
  replies:
    - Thanks for sharing that. The Qur'an is in the Library here, and it works offline. Do you have a favourite surah?
    - It sounds like your faith matters to you. Is there a surah you go back to?
    - Faith can give a day its shape. Is there a verse that's close to your heart?
  followUp:
    yes:
      - Give me the numbers, like "Quran 2:255", and I'll bring it up.
    no:
      - It's all in the Library whenever you'd like to read.
    other:
      - It's good to have words like that to carry around with you.

- id: faith.believer
  negatedIntent: faith.unbeliever
  patterns:
    - i believe in god
    - i am religious
    - my faith is important to me
    - i am a hindu
    - i'm a buddhist
    - i am sikh
    - i'm jewish
    - i am a spiritual person
    - my faith keeps me going
    - i love god
    - i trust in god
    - i follow our traditional religion
    - religion is a big part of my life
    - i'm a person of faith
  replies:
    - Thanks for telling me. What does it give you, day to day?
    - That shapes a lot of a life. What do you value most about it?
    - I'd like to hear about that. What part means the most to you?
  followUp:
    other:
      - That's a good thing to have to stand on, especially in hard weeks.

- id: faith.unbeliever
  patterns:
    - i don't believe in god
    - i am an atheist
    - i'm not religious
    - i am agnostic
    - i left my religion
    - i don't go to church anymore
    - i have no religion
    - religion isn't for me
    - i stopped believing
    - i'm a humanist
    - i don't pray
    - i am a freethinker
    - i'm not a believer
    - i don't follow any faith
  replies:
    - Fair enough. People come at the big questions in all sorts of ways. What matters most to you?
    - Thanks for telling me. Where do you find your meaning?
    - You're welcome here either way. What do you steer by?
  followUp:
    other:
      - That's a good thing to build a life around.

- id: faith.worship
  patterns:
    - i'm going to church
    - i just got back from church
    - i went to the mosque
    - i am going for jummah
    - i visited the temple
    - i dey church
    - church was good today
    - i sing in the church choir
    - i have bible study tonight
    - we had a night vigil
    - i went to mass
    - i attended fellowship
    - we did puja today
    - i have church on sunday
    - the sermon was powerful
    - i went to church this morning
    - i go to church every sunday
    - i'm at church
    - i'm going to the mosque
  replies:
    - It's good to have a place and people like that. What do you like most about going?
    - That can reset a whole week. Which part means most to you?
    - I hope it does you good. What's your favourite part?
  followUp:
    choices:
      - keywords: [music, singing, choir, songs, worship]
        replies:
          - There's nothing quite like many voices together.
      - keywords: [people, friends, community]
        replies:
          - Being known and expected somewhere is a great thing.
    other:
      - That's a good thing to carry into the rest of the week.

- id: faith.prayForMe
  patterns:
    - pray for me
    - please pray for my family
    - can you pray with me
    - i need prayers
    - say a prayer for me
    - keep me in your prayers
    - abeg pray for me
    - make dua for me
    - pray for my exams
    - let us pray
    - i need god's help
    - remember me in prayer
    - give me a prayer
    - i need a miracle
  replies:
    - I can't pray as a person would, but I do wish you strength and peace. Ask me for a verse about hope if that would help.
    - Being software, I'll leave the praying to you, and plain words are enough. I hope things turn out well.
    - I wish you every good thing in it. Someone who shares your faith would probably be honoured to pray with you.

- id: faith.praying
  patterns:
    - i just prayed
    - i pray every day
    - i'm going to pray
    - i am reading my bible
    - i read the quran every morning
    - it's time for prayers
    - i did my morning devotion
    - i just finished namaz
    - prayer helps me
    - i meditate every day
    - i'm memorising the quran
    - i've been reading scripture
    - i wan go pray
    - i am having my quiet time
    - i prayed this morning
    - i've been praying a lot
  replies:
    - A few still minutes can steady a whole day. I hope it brings you peace.
    - That's a good thing to make room for. I'll never mind waiting.
    - It's good to have a time when everything else has to be quiet.

- id: faith.doubt
  patterns:
    - i'm losing my faith
    - i feel far from god
    - god doesn't answer my prayers
    - i have doubts about my religion
    - why does god let me suffer
    - i am angry with god
    - has god forgotten me
    - i'm struggling with my faith
    - i feel like god is punishing me
    - will god forgive me
    - i keep sinning
    - i find it hard to pray
    - i feel spiritually dry
    - does god even hear me
  replies:
    - That's a lonely feeling, and many deeply faithful people have known it. Is there someone wise and kind you could talk to?
    - That's a heavy thing to wrestle with. I can't speak for God, but asking honestly is nothing to be ashamed of. Do you have someone to talk it over with?
    - I'm sorry, that goes deep. The scriptures are full of people who felt the same. Is there anyone you trust with it?
  followUp:
    yes:
      - Tell them just what you told me. They've probably been there too.
    no:
      - Then take your time with it. If you'd like, ask me for a verse about comfort.
    other:
      - Be patient with yourself. Questions like these aren't settled in a day.

- id: faith.grow
  patterns:
    - how do i get closer to god
    - i want to pray more
    - how can i grow spiritually
    - i want to read the bible more
    - how do i strengthen my faith
    - i want to be a better muslim
    - how do i become a better christian
    - i keep missing my prayers
    - where should i start reading the bible
    - how do i pray
    - i want to know god
    - how can i be consistent in prayer
    - i want to finish the quran
    - i want to go back to church
  replies:
    - Small and daily tends to last. Pick one time, read a short passage and sit with it. The Library has the Bible and the Qur'an offline.
    - Many people find it easier with a companion. Ask a friend from your faith to keep the habit with you.
    - Start with five minutes you can really keep. A leader in your own tradition can guide you from there.

- id: faith.fasting
  patterns:
    - i am fasting
    - i'm fasting today
    - it's ramadan
    - fasting is hard
    - i'm waiting to break my fast
    - i dey fast
    - it's almost iftar
    - i'm fasting for lent
    - we are doing fasting and prayer
    - i woke up for suhoor
    - i am keeping a vrat
    - i just broke my fast
    - how do i study while fasting
    - i'm on a fast this week
  replies:
    - That takes real discipline. Do the demanding things early, and break it gently, with water first.
    - I hope it's a meaningful one. Pace yourself, and listen to your body if you feel unwell.
    - Wishing you strength with it. I'll try not to bring up food.

- id: faith.thankGod
  patterns:
    - god is good
    - thank god
    - god has been faithful
    - praise the lord
    - alhamdulillah
    - god answered my prayer
    - to god be the glory
    - na god
    - god did it for me
    - i have a testimony
    - by god's grace
    - god is in control
    - god will make a way
    - god dey
  replies:
    - It's good to hear that kind of trust. May you have plenty to be thankful for.
    - That sounds like it comes from the heart. I hope good things keep finding you.
    - Faith like that carries people a long way. I'm glad you have it.

- id: faith.service
  patterns:
    - i volunteer
    - i served a mission
    - i do charity work
    - i'm volunteering this weekend
    - i was a missionary
    - i help at an orphanage
    - i am going on a mission trip
    - i did community service
    - i gave to the poor today
    - i helped a stranger today
    - i want to help people
    - i donated blood
    - i want to give back to my community
    - i like serving others
  replies:
    - That's a generous way to spend yourself. What moved you to it?
    - The world runs on people like that. What draws you to it?
    - Good for you. What do you get from it?
  followUp:
    other:
      - That's a fine reason. It tends to change the helper as much as anyone.
