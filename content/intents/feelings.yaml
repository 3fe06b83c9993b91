- id: feelings.sad
  negatedIntent: feelings.notUpset
  patterns:
    - i am sad
    - sad
    - i feel sad
    - i'm so sad today
    - i am feeling really down
    - i feel low
    - i'm unhappy
    - i am miserable
    - feeling blue
    - i feel gloomy
    - i'm down in the dumps
    - my heart is heavy
    - i am sorrowful
    - i feel dejected
    - i'm despondent
    - i am glum
    - i feel melancholy
    - i'm bummed out
    - i am in low spirits
    - i feel awful
    - i feel terrible
    - i feel horrible
    - i feel bad
    - i'm upset
    - i feel like crap
    - i feel rubbish
    - i am downcast
    - i'm full of sadness
    - i've been sad all day
    - i'm a bit down right now
    - i feel wretched
    - my mood is off
    - mood off
    - i am crestfallen
    - i feel lousy
    - i'm feeling kind of sad and i want to talk
    - i am forlorn
    - i feel rotten
    - my spirit is down
    - i am devastated
    - i'm distraught
    - i feel like shit
    - i am morose
    - i'm dismal
    - that makes me sad
    - it made me really sad
    - i feel so blue today
    - i am woeful
    - i'm downhearted
    - i feel mournful
    - i'm heavy hearted
    - i am inconsolable
    - i feel somber
    - i'm in the dumps today
    - i feel bleak
    - mera mood kharab hai
    - i feel crappy
    - i'm feeling shitty
    - i've been feeling pretty down lately
    - i am saddened
    - i feel dreadful
    - i'm having the blues
    - i am desolate
    - i'm anguished
    - honestly i'm just really sad
    - i feel dispirited
    - i'm doleful
    - i am feeling very low these days
    - i'm moping
    - i feel joyless
    - i'm sad now
    - feeling pretty crummy
    - kinda sad
    - feeling down
    - i'm very sad
    - just feeling really low tonight
    - i am so unhappy these days
    - i'm really upset right now
    - been miserable all week
    - i woke up feeling sad this morning
    - feeling a little gloomy
    - i feel so terrible about it
    - i'm upset and i don't know what to do
    - sometimes i get really sad
    - i feel sorry for myself
  replies:
    - text: I'm sorry you're feeling low. Did something happen?
      suggestions: [Yes, Not really]
    - text: Oh, that's a heavy way to feel. Is there something behind it?
      suggestions: [Yes, Not really]
    - I'm sorry. You don't have to put on a brave face with me. Did something bring it on?
    - That sounds hard, and I'm glad you said it. Has something gone wrong?
    - I'm sorry, {name}. Did something happen today?
    - text: I'm sorry. Everything weighs more at this hour. Did something happen today?
      timeOfDay: night
  followUp:
    yes:
      - text: Tell me as much or as little as you like. What was it?
        followUp:
          choices:
            - keywords: [exam, test, result, school, failed]
              replies:
                - School can really knock the wind out of you. It's one chapter, though, and you get to write the next.
            - keywords: [friend, boyfriend, girlfriend, family, mum, dad, wife, husband]
              replies:
                - It hurts most when it involves someone close. No wonder you're low.
            - keywords: [money, work, job, business]
              replies:
                - That sort of trouble follows you everywhere. I'm sorry you're carrying it.
          no:
            - That's fine. It can stay unsaid, and we can talk about anything else.
          other:
            - No wonder you feel this way. Go gently today, and tell someone who cares about you if you can.
    no:
      - text: Sometimes it just rolls in like weather. Would a small idea help?
        followUp:
          yes:
            - Wash your face, step outside for five minutes and message one person you like. It won't fix everything, but it often loosens it.
          no:
            - All right, no fixing. We can just talk about whatever comes.
    unsure:
      - text: Sometimes it just rolls in like weather. Would a small idea help?
        followUp:
          yes:
            - Wash your face, step outside for five minutes and message one person you like. It won't fix everything, but it often loosens it.
          no:
            - All right, no fixing. We can just talk about whatever comes.
    other:
      - text: That's a lot to carry. Have you been able to tell anyone else?
        followUp:
          yes:
            - I'm glad. Keep them close for the next few days.
          no:
            - Then I'm glad you started here. When you're ready, "I'm having a rough time" is enough to say to someone.

- id: feelings.notHappy
  patterns:
    - i am not happy
    - i'm not okay
    - i am not fine
    - i'm not doing well
    - not good
    - not so good
    - not great
    - i don't feel happy
    - i'm not in a good mood
    - i am not doing so great
    - things are not good
    - i no happy
    - i no dey okay
    - i'm not alright
    - i am not feeling myself
    - i haven't been happy lately
    - i'm not happy at all today
    - could be better
    - i've been better
    - not too well
    - i am doing badly
    - pretty bad
    - honestly not very good
    - i'm not feeling too great today
    - i'm really not okay right now
    - not doing well at all
    - i am not very happy with things
    - not feeling happy these days
  replies:
    - I'm sorry to hear that. What's weighing on you?
    - Thanks for not just saying "fine". What's going on?
    - Oh no. I'd like to hear about it, if you want to say. What's wrong?
  followUp:
    choices:
      - keywords: [school, exam, exams, studies]
        replies:
          - School pressure gets into everything. Tell me the part that worries you most and we'll start there.
      - keywords: [work, job, money, business]
        replies:
          - That kind of worry is hard to switch off. Tell me the most pressing bit.
      - keywords: [everything, life]
        replies:
          - When it's everything, it's usually three or four things in a pile. Name the top one for me.
    unsure:
      - You don't need a tidy reason. Be easy on yourself today.
    no:
      - You don't need a tidy reason. Be easy on yourself today.
    other:
      - text: That would get anyone down. Has it been going on long?
        followUp:
          yes:
            - Then you must be worn out by it. Let someone close know, so you aren't holding it alone.
          no:
            - Then it's still raw. Give yourself a night's sleep before you decide what it means.
          other:
            - However long, it's been long enough. I hope it eases soon.

- id: feelings.notUpset
  patterns:
    - i am not sad
    - i'm not upset
    - i am not angry
    - i'm not mad
    - i am not worried
    - i'm not scared
    - i am not stressed
    - i'm not depressed
    - i don't feel lonely
    - i'm not nervous
    - i am not annoyed
    - i no vex
    - i'm not afraid
    - i don't feel bad
    - it doesn't bother me
    - i'm not anxious
  replies:
    - Good, I'm glad to hear it. So how are you feeling?
    - That's one less thing to carry. What's the right word for your mood, then?
    - Glad to hear that. How would you put it?
  followUp:
    choices:
      - keywords: [good, fine, happy, okay, great, calm]
        replies:
          - That's a nice place to be. Long may it last.
      - keywords: [tired, sleepy]
        replies:
          - Just tired, then. That one at least has a simple cure.
    other:
      - Thanks, that gives me a better picture.

- id: feelings.depressed
  negatedIntent: feelings.notUpset
  patterns:
    - i am depressed
    - i feel depressed
    - i have depression
    - i think i'm depressed
    - i'm struggling with depression
    - depression is hitting me hard
    - i've been low for weeks
    - i am always sad
    - i feel sad all the time
    - nothing makes me happy anymore
    - i've lost interest in everything
    - i don't enjoy anything
    - i'm in a dark place
    - my mental health is bad
    - how do i deal with depression
    - i feel hopeless
    - i am in despair
    - life is so depressing
    - feeling depressed
    - i'm so depressed
    - i've been really depressed lately
    - my depression is getting worse
    - i am very depressed today
    - i'm kind of depressed
  replies:
    - text: I'm really sorry. Feeling like that makes even small things heavy. Does anyone around you know?
      suggestions: [Yes, No]
    - That sounds exhausting, and it isn't weakness. Have you been able to tell anyone?
    - I'm glad you told me. That's too much to carry by yourself. Have you talked to anyone about it?
  followUp:
    yes:
      - text: Good, that took courage. If it's gone on for weeks, a doctor or counsellor can help too. Have you eaten today?
        followUp:
          yes:
            - That counts. On days like these, food, daylight and one conversation are a full day's work.
          no:
            - Start there, even something small. Then a few minutes of daylight. That's plenty for now.
    no:
      - text: It's hard to begin. Is there one person you trust a little more than the rest?
        followUp:
          yes:
            - Try sending them "I haven't been okay lately, can we talk". You don't need to explain it well.
          no:
            - Then a nurse, doctor or school counsellor is a good first person. They hear this often. If you ever feel unsafe, get emergency help straight away.
          other:
            - They sound like a place to start. "I haven't been okay lately" is all you need to say.
    other:
      - Thank you for telling me. Low stretches like this can be helped, and a doctor or counsellor is a good place to start.

- id: feelings.crying
  patterns:
    - i am crying
    - i feel like crying
    - i want to cry
    - i can't stop crying
    - i cried all night
    - i'm in tears
    - i've been crying all day
    - i just burst into tears
    - i am sobbing
    - i'm about to cry
    - i cried today
    - i feel tearful
    - i broke down today
    - i cry myself to sleep
    - i'm weeping
    - cry dey catch me
    - i've been crying
    - i cried so much last night
    - i just want to cry right now
  replies:
    - Oh, I'm sorry. Tears usually mean something mattered. Do you want to tell me about it?
    - There's no shame in crying. Take your time. Do you want to say what brought it on?
    - That sounds like a lot has built up. Have a sip of water. Would it help to talk?
  followUp:
    yes:
      - Go ahead, in any order. It doesn't have to make sense yet.
    no:
      - That's fine. Breathe slowly, and we can talk about something lighter whenever you like.
    other:
      - I'm sorry. No wonder it spilled over. Be gentle with yourself for the rest of the day.

- id: feelings.happy
  negatedIntent: feelings.notHappy
  patterns:
    - i am happy
    - happy
    - i feel happy
    - i'm so happy today
    - i am over the moon
    - i'm delighted
    - i am thrilled
    - i feel joyful
    - i'm ecstatic
    - i am elated
    - i'm on cloud nine
    - i feel on top of the world
    - i'm in a good mood
    - i am in a great mood
    - i feel amazing
    - i feel fantastic
    - i feel wonderful
    - i'm overjoyed
    - i am cheerful
    - i can't stop smiling
    - life is good
    - i love my life
    - i'm chuffed
    - i am very glad
    - i'm in high spirits
    - i feel awesome
    - i am full of joy
    - my belle dey sweet me
    - i dey happy
    - i've never been happier
    - i couldn't be happier
    - i'm walking on air
    - i feel blissful
    - i am jubilant
    - i'm really pleased
    - i feel euphoric
    - everything is going so well
    - i'm feeling chipper
    - i feel upbeat
    - i am tickled pink
    - life is beautiful
    - i'm feeling jolly
    - i feel glorious
    - i feel great
    - i feel good
    - i'm having the time of my life
    - i feel marvellous
    - i'm feeling terrific
    - i am exhilarated
    - i'm beaming
    - i feel splendid
    - i am gleeful
    - i'm merry
    - i feel fabulous
    - i'm in seventh heaven
    - i am as happy as can be
    - that makes me so happy
    - i feel incredible
    - i'm feeling bubbly
    - i am exuberant
    - i feel like a million dollars
    - i'm grinning from ear to ear
    - i feel superb
    - i'm jumping for joy
    - i've been really happy lately
    - i feel radiant
    - i'm lighthearted today
    - i am feeling really good right now
    - i feel brilliant
    - i'm a happy person
    - i feel like dancing
    - i'm happy now
    - so happy
    - feeling happy today
    - i'm very happy
    - i am really happy about it
    - i'm absolutely delighted
    - i'm thrilled to bits
    - just feeling great this morning
    - i woke up in a good mood
    - i'm happy because things are going well
    - i am the happiest person alive
    - feeling so good tonight
    - i'm so glad today
    - i have a spring in my step
  replies:
    - That's lovely to hear! What's behind the good mood?
    - Oh, I like this kind of message. What's making you smile?
    - Wonderful! Enjoy every bit of it. What brought it on?
    - Look at you, glowing through the screen. What's the occasion?
    - That's great, {name}! What's the reason?
  followUp:
    choices:
      - keywords: [nothing, no reason, just]
        replies:
          - Happy for no reason is the best kind. Nobody can take the reason away.
    unsure:
      - No need to investigate. Just enjoy it.
    no:
      - No need to investigate. Just enjoy it.
    andYou:
      - A message like yours is about as good as my day gets.
    other:
      - text: That's worth smiling about. Have you told anyone else yet?
        followUp:
          yes:
            - Good. Happiness goes further when it's passed around.
          no:
            - Then I'm honoured to be first. Go and make someone else's day with it.

- id: feelings.excited
  negatedIntent: feelings.notExcited
  patterns:
    - i am excited
    - i'm so excited
    - i can't wait
    - i am pumped
    - i'm stoked
    - i feel hyped
    - i'm buzzing
    - i am really looking forward to it
    - i'm psyched
    - i am eager for tomorrow
    - something exciting is coming
    - i'm super excited right now
    - i feel so enthusiastic
    - i'm giddy with excitement
    - i am counting down the days
    - i'm fired up
    - so excited
    - i'm really excited about tomorrow
    - i'm very excited for next week
    - feeling excited
    - i'm excited about something
    - i can't wait for it to happen
  replies:
    - Ooh, I can feel it from here. What's coming up?
    - Looking forward to something is half the fun. What's the big thing?
    - Now I'm curious! What's got you so excited?
  followUp:
    other:
      - text: I can see why! Is it soon?
        followUp:
          yes:
            - Then good luck getting any sleep. Come back and tell me how it went.
          no:
            - More time to enjoy the waiting, then.
          other:
            - I hope it's every bit as good as you're picturing.

- id: feelings.notExcited
  patterns:
    - i am not excited
    - i'm not looking forward to it
    - i am dreading it
    - i dread tomorrow
    - i don't want to go
    - i'm not keen on it
    - i wish i didn't have to go
    - i'm not thrilled about it
    - i really don't feel like going
    - i am dreading next week
    - i want to get it over with
    - i'm not enthusiastic
    - i wish i could skip it
    - i'm reluctant to go
  replies:
    - The dread is often worse than the thing. Plan something nice for straight afterwards.
    - Ah, one of those. If it can't be skipped, at least it will soon be behind you.
    - You don't have to be keen. Turning up and getting through it is plenty.

- id: feelings.angry
  negatedIntent: feelings.notUpset
  patterns:
    - i am angry
    - angry
    - i'm so mad
    - i am furious
    - i'm livid
    - i am fuming
    - i'm pissed off
    - i feel enraged
    - i am irate
    - i'm seething
    - my blood is boiling
    - i am outraged
    - i'm really cross
    - i am infuriated
    - i'm full of rage
    - i dey vex
    - i am vexed
    - i'm so angry i could scream
    - i want to scream
    - i'm seeing red
    - i am ticked off
    - this makes me so angry
    - i'm about to explode
    - i am incensed
    - i'm mad right now
    - i feel so much anger
    - i'm raging
    - i am hopping mad
    - e pain me well well
    - someone made me very angry today
    - i'm losing my temper
    - i am indignant
    - i'm so pissed
    - my head dey hot
    - i feel like punching a wall
    - i am getting very angry
    - that really pisses me off
    - i'm steaming
    - i feel bitter and resentful
    - i am boiling with anger
    - i am angry at everyone
    - i'm really mad at someone
    - i am apoplectic
    - i'm wrathful
    - i feel hostile
    - i'm so worked up
    - i am riled up
    - i'm beside myself with rage
    - i've never been this angry
    - it's infuriating
    - i could break something
    - i'm so angry right now i can't think
    - gussa aa raha hai
    - i am mad at myself
    - i'm about to blow my top
    - so angry
    - i'm very angry
    - i am absolutely furious about it
    - i'm still mad about what happened
    - i get so angry when people do that
    - i'm angry because of something someone said
    - really pissed off today
    - feeling angry
    - i'm livid with them
    - she made me so mad
    - he makes me furious
  replies:
    - Something's really got under your skin. Let it out here. What happened?
    - That's a hot feeling to sit with. Rant away, I don't bruise. What set it off?
    - Oof. Better to say it to me before you say it to anyone else. What happened?
    - Sounds like something crossed a line. What was it?
  followUp:
    choices:
      - keywords: [you]
        replies:
          - Then I'm sorry. Tell me what I got wrong and I'll have another go.
    no:
      - Fair enough. A fast walk burns off the worst of it, and the story can wait.
    other:
      - text: I can see why that got to you. Do you want to vent, or work out what to do?
        suggestions: [Just vent, Work it out]
        followUp:
          choices:
            - keywords: [vent, rant, talk]
              replies:
                - Go on, then. All of it, including the petty parts.
            - keywords: [work, do, fix, plan]
              replies:
                - Wait an hour before you reply to anyone. Then say what happened and what you want now, and leave out the insults.
          other:
            - Either way, don't send any messages until you've cooled down. You'll make your point better.

- id: feelings.annoyed
  negatedIntent: feelings.notUpset
  patterns:
    - i am annoyed
    - i'm irritated
    - i am frustrated
    - this is so frustrating
    - i'm fed up
    - i am exasperated
    - i've had enough of this
    - everything is annoying me
    - it's getting on my nerves
    - i'm sick of this
    - i am aggravated
    - i'm peeved
    - it's driving me crazy
    - i am miffed
    - this thing don tire me
    - i'm so over it
    - i am sick and tired of it
    - something is bugging me
    - i'm irked
    - i feel agitated
    - i am displeased
    - everything annoys me
    - i am so done
    - i'm disgruntled
    - i feel bothered
    - that's so irritating
    - i'm cheesed off
    - i can't stand it anymore
    - it drives me nuts
    - i'm really frustrated with everything
    - i am frustrated with myself
    - i hate it when that happens
    - i hate everything
    - i'm really irritated with people today
    - so annoyed right now
    - feeling frustrated
    - i'm getting annoyed
    - it's so annoying
    - i'm frustrated because nothing works
    - i am very irritated
    - i'm a bit annoyed about something
    - i'm so fed up with it all
  replies:
    - Ugh, that wears you down. What's getting to you?
    - Sounds like your patience has been working overtime. What's the culprit?
    - Go on, have a good grumble. What's the worst part?
  followUp:
    choices:
      - keywords: [you]
        replies:
          - Sorry about that. Say it another way and I'll try to do better.
    other:
      - text: That would test anyone. Is it something you can change?
        followUp:
          yes:
            - Then take ten minutes away first, and tackle it with a cooler head.
          no:
            - Then it's had enough of your day. Go and do one thing you enjoy, out of spite if necessary.
          unsure:
            - Then it's had enough of your day. Go and do one thing you enjoy, out of spite if necessary.

- id: feelings.grumpy
  patterns:
    - i'm in a bad mood
    - i am grumpy
    - i feel cranky
    - i'm moody today
    - i woke up on the wrong side of the bed
    - i am irritable
    - i'm in a foul mood
    - i feel grouchy
    - i'm not in the mood
    - i keep snapping at people
    - i have mood swings
    - i am sulking
    - my mood is all over the place
    - i'm feeling touchy today
    - i'm in a terrible mood
    - i am in an awful mood today
    - i'm in a horrible mood
    - i'm in such a bad mood
    - i'm in a rotten mood
    - my mood is terrible
  replies:
    - Some days come with thorns on. You needn't be charming with me.
    - Noted, I'll tread softly. Food, water or a nap cures a surprising number of moods.
    - That happens to the best people. Keep the day simple and put off any big conversations.

- id: feelings.temper
  patterns:
    - how do i control my anger
    - i have anger issues
    - i get angry easily
    - i have a bad temper
    - how can i stop getting angry
    - help me manage my anger
    - i am short tempered
    - i shouted at someone today
    - i lost my temper
    - how do i keep my cool
    - i say bad things when i'm angry
    - anger management tips
    - i am hot tempered
    - how to be more patient
  replies:
    - Noticing it is the hard part. Learn your first sign, like a hot face or tight jaw, and leave the room right then.
    - Anger moves fast, so have a line ready. "Give me ten minutes" has saved a lot of friendships.
    - Tempers are shortest when you're hungry, tired or rushed. Watch for those, and apologise quickly when one slips out.

- id: feelings.tired
  negatedIntent: feelings.energetic
  patterns:
    - i am tired
    - tired
    - i'm so tired
    - i am exhausted
    - i'm worn out
    - i feel drained
    - i'm knackered
    - i am shattered
    - i'm beat
    - i have no energy
    - i am wiped out
    - i'm dead tired
    - i feel weary
    - i am fatigued
    - i'm pooped
    - i don tire
    - body don tire me
    - i'm running on empty
    - i am spent
    - i feel sluggish
    - i'm really tired today
    - i am feeling very tired right now
    - so exhausted i can barely move
    - i'm dog tired
    - i need a rest
    - i need to lie down
    - i feel lethargic
    - my energy is low
    - i'm tuckered out
    - i am bushed
    - just a bit tired
    - i'm tired from work
    - i'm tired after school
    - too much tiredness
    - i'm fine just tired
    - good but tired
    - i feel run down
    - i am worn to the bone
    - i'm kind of tired
    - my whole body is tired
    - i'm zonked
    - i'm pretty tired after a long shift
    - i am tired but okay
    - i'm super tired
    - i feel depleted
    - i'm exhausted from all the work today
    - i'm dead on my feet
    - i feel sapped
    - i've been so tired this week
    - i am very much tired
    - i feel listless
    - so tired
    - feeling tired
    - i'm very tired
    - exhausted
    - i'm absolutely exhausted tonight
    - a little tired
    - i'm tired this morning
    - really tired and worn out
    - i feel so tired and drained lately
    - i'm too tired to do anything
    - pretty tired honestly
    - i am ready to drop
  replies:
    - text: Sounds like your battery's in the red. Can you rest soon?
      suggestions: [Yes, Not yet]
    - Oh, you poor thing. Any chance of putting your feet up?
    - Tiredness makes everything twice as heavy. Can you stop for a bit?
    - Then let's keep this easy. Is rest anywhere in sight?
    - text: At this hour, your body has a point. Can you go to bed soon?
      timeOfDay: night
    - text: Tired already, and the day's barely started. Can you fit in a rest later?
      timeOfDay: morning
  followUp:
    yes:
      - text: Good. Take it without guilt. Is it your body that's tired, or your mind?
        suggestions: [My body, My mind, Both]
        followUp:
          choices:
            - keywords: [body, legs, physical]
              replies:
                - Then water, a wash and lying flat. Simple and glorious.
            - keywords: [mind, head, brain, mental]
              replies:
                - Then give it something with no words in it. A slow walk, or music with your eyes shut.
            - keywords: [both]
              replies:
                - The full set. Eat something and make it an early night.
          other:
            - Whichever it is, sleep is a good first answer.
    no:
      - text: That's rough. Could you steal five minutes?
        followUp:
          yes:
            - Drink some water, shut your eyes and let your shoulders drop. Then do only what can't wait.
          no:
            - Then do only what must be done, and let good enough be good enough today.
    unsure:
      - text: That's rough. Could you steal five minutes?
        followUp:
          yes:
            - Drink some water, shut your eyes and let your shoulders drop. Then do only what can't wait.
          no:
            - Then do only what must be done, and let good enough be good enough today.
    andYou:
      - I never get tired, which feels unfair to mention just now.
    other:
      - Go at half speed until you can stop. You've earned a proper rest.

- id: feelings.energetic
  patterns:
    - i am not tired
    - i'm full of energy
    - i feel energetic
    - i feel refreshed
    - i am well rested
    - i'm raring to go
    - i feel motivated
    - i feel so alive
    - i am ready for anything
    - i feel inspired
    - i'm feeling strong today
    - i feel unstoppable
    - i am feeling lively
    - i feel fresh
    - i am determined
    - i'm feeling hyper
    - i'm not tired at all
    - i have so much energy today
    - feeling energised this morning
    - i'm really motivated right now
    - not tired yet
  replies:
    - Ooh, spend it while you've got it. This is the moment for that job you keep dodging.
    - Full battery! Point it at something that matters to you.
    - Love that. Do the hardest thing first and the rest of the day is downhill.

- id: feelings.longDay
  patterns:
    - i had a long day
    - it's been a long day
    - what a long day
    - long day
    - today was exhausting
    - i had a tiring day
    - it was a hectic day
    - i had such a busy day
    - today felt endless
    - i've been on my feet all day
    - today really drained me
    - i've been running around all day
    - it's been a long week
    - today no be small thing
    - what a day
    - my day was stressful
    - today was such a long day
    - just had a really long day
    - it has been a very long and tiring day
    - today was so busy
    - my day was long
    - long week
  replies:
    - text: One of those. Well, you made it to the sitting down part. What took the most out of you?
      suggestions: [Work, School, People]
    - text: Then put your feet up and tell me about it. What ate most of your energy?
      suggestions: [Work, School, Everything]
    - text: Sounds like you've earned a rest. What was the most tiring part?
      suggestions: [Work, School, People]
  followUp:
    choices:
      - keywords: [work, job, shop, market, customers, boss]
        replies:
          - text: Work does know how to take more than its share. Are you done for the day?
            followUp:
              yes:
                - Then it gets no more of you. Food, a wash and something you enjoy, in any order.
              no:
                - Pick the one thing that can't wait, do it, and let tomorrow have the rest.
      - keywords: [school, class, classes, lectures, studying, students]
        replies:
          - text: Hours of concentrating is real labour. Are you done for the day?
            followUp:
              yes:
                - Lovely. Close the books and let your brain do its filing in peace.
              no:
                - Take twenty minutes and eat something first. You'll finish sooner for it.
      - keywords: [people, family, kids, everyone]
        replies:
          - text: People can be the heaviest lifting of all. Can you get a little time to yourself?
            followUp:
              yes:
                - Take it. Ten minutes with nobody needing you works wonders.
              no:
                - Then take an unusually long time over your wash. I won't tell.
      - keywords: [traffic, bus, commute, transport]
        replies:
          - All that effort just to get from one place to another. Stretch your legs and enjoy not moving.
    other:
      - text: No wonder you're worn out. Was there one good moment in it?
        followUp:
          yes:
            - Keep that one and let the rest go. It's the bit worth taking to bed.
          no:
            - Then the good moment can be now. Eat something nice and do nothing useful.
          other:
            - I'm glad there was that. Let it be the bit you remember.

- id: feelings.badDay
  negatedIntent: feelings.goodDay
  patterns:
    - i had a bad day
    - today was terrible
    - my day was awful
    - worst day ever
    - i'm having a rough day
    - today sucked
    - it's been a horrible day
    - everything went wrong today
    - today is not my day
    - my day was not good
    - i had a tough week
    - what a rotten day
    - my day is going badly
    - i had a crappy day
    - today was a disaster
    - i'm having a hard day
    - i had a rough morning
    - today no good at all
    - today has been the worst
    - i am so done with today
    - today has been horrible
    - this day couldn't get any worse
    - it's been a bad week
    - my day has been pretty rough
    - this has been the worst week
    - i hate today
    - my morning was awful
    - today was a nightmare
    - my day is ruined
    - it's been one of those days
  replies:
    - Oh no, I'm sorry. What went wrong?
    - Some days should come with a refund. What happened?
    - That's rotten. Unload it here if you like. What was the worst bit?
  followUp:
    choices:
      - keywords: [everything]
        replies:
          - The whole lot, then. The best thing about a day like that is that it ends.
    no:
      - Fair enough, it's had enough of your attention already.
    other:
      - text: That would spoil anyone's day. Is there something nice you can do for yourself now?
        followUp:
          yes:
            - Do that, and don't rush it. Tomorrow starts clean.
          no:
            - A wash, a favourite song and an early night cost nothing. Tomorrow starts clean.
          unsure:
            - A wash, a favourite song and an early night cost nothing. Tomorrow starts clean.
          other:
            - That sounds like just the thing.

- id: feelings.goodDay
  negatedIntent: feelings.badDay
  patterns:
    - i had a good day
    - today was great
    - my day was amazing
    - best day ever
    - i'm having a wonderful day
    - it's been a lovely day
    - today went really well
    - i had so much fun today
    - my day is going great
    - i had a fantastic week
    - today was awesome
    - i had a nice time
    - today sweet me
    - everything went right today
    - i had a blast
    - i really enjoyed today
    - today has been really good
    - my day has been pretty great so far
    - it's been a good week
    - today was the best
    - i had an excellent day
    - my day was nice
    - this week has been wonderful
    - i had a lovely evening
    - my morning has been great
    - today was a good day
  replies:
    - I love hearing that! What's been the best part?
    - Those are the ones to keep. What was the highlight?
    - Brilliant. What made it so good?
  followUp:
    choices:
      - keywords: [everything, all]
        replies:
          - The whole thing! Days like that deserve framing.
    other:
      - That sounds lovely. I hope tomorrow takes the hint.

- id: feelings.lonely
  negatedIntent: feelings.notUpset
  patterns:
    - i am lonely
    - lonely
    - i feel so alone
    - i'm all alone
    - i feel lonely tonight
    - i have nobody to talk to
    - no one talks to me
    - i feel isolated
    - i am lonesome
    - i have no one
    - i wish i had someone to talk to
    - i'm always by myself
    - loneliness is hard
    - i feel cut off from everyone
    - nobody calls me
    - no one checks on me
    - i need some company
    - i feel abandoned
    - i spend every day alone
    - i miss having people around
    - na only me dey
    - i no get anybody
    - i am feeling very lonely these days
    - i feel alone even around people
    - i eat alone every day
    - nobody texts me
    - i feel disconnected from people
    - it's so lonely here
    - i feel forgotten
    - how do i stop feeling lonely
    - i crave companionship
    - i'm on my own and it hurts
    - everyone has left me
    - there's nobody around for me
    - i feel deserted
    - i haven't spoken to anyone all day
    - i get lonely at night
    - i'm tired of being alone
    - i feel so solitary
    - i'm a little lonely
    - so lonely
    - feeling lonely
    - i'm very lonely
    - i feel really alone right now
    - i've been so lonely lately
    - i'm lonely and sad
    - sometimes i feel alone
    - i am lonely at college
  replies:
    - Loneliness really aches. I'm glad you came to talk. Is there someone you wish you heard from more?
    - I'm sorry. That kind of quiet is hard, and I'm happy to keep you company. Is there anyone you've been meaning to message?
    - That's a hard feeling, and it says nothing about your worth. Is there someone you used to enjoy talking to?
    - text: Nights make it louder, don't they? I'm glad of your company. Is there someone you could message tomorrow?
      timeOfDay: night
  followUp:
    yes:
      - text: They may be waiting for you to go first. Would you send them a quick "thought of you today"?
        followUp:
          yes:
            - Lovely. Send it before you can talk yourself out of it.
          no:
            - No pressure. The idea will keep. Tell me about your day in the meantime.
          unsure:
            - No pressure. The idea will keep. Tell me about your day in the meantime.
    no:
      - text: Then we start small. Is there somewhere you go every week, like a class, a market or a place of worship?
        followUp:
          yes:
            - Greet the same person each time and ask one question. Most friendships start out that dull.
          no:
            - Finding one is the first step. A choir, a study group or a kickabout puts the same faces in front of you each week.
          other:
            - That's a start. Greet the same person there each time, and let it grow slowly.
    unsure:
      - text: Then we start small. Is there somewhere you go every week, like a class, a market or a place of worship?
        followUp:
          yes:
            - Greet the same person each time and ask one question. Most friendships start out that dull.
          no:
            - Finding one is the first step. A choir, a study group or a kickabout puts the same faces in front of you each week.
          other:
            - That's a start. Greet the same person there each time, and let it grow slowly.
    other:
      - A short hello can reopen a lot of doors. And until then, you can tell me all about your day.

- id: feelings.unloved
  patterns:
    - nobody loves me
    - no one cares about me
    - nobody likes me
    - everyone hates me
    - i feel unwanted
    - i feel unloved
    - no one understands me
    - i feel invisible
    - nobody listens to me
    - i don't matter to anyone
    - people don't like me
    - why does nobody like me
    - nobody send me
    - i feel misunderstood
    - i feel neglected
    - nobody appreciates me
    - i feel taken for granted
    - nobody gets me
    - i feel like nobody cares
    - i feel unappreciated
    - i feel like everyone dislikes me
    - i am unlovable
  replies:
    - That's such a painful thing to feel, and I'm sorry. Did something happen to bring it on?
    - Ouch. Everyone needs to feel that they count, and you do. Did someone make you feel this way?
    - I'm sorry. When you're hurt, a few people can feel like the whole world. Did something happen?
  followUp:
    yes:
      - Tell me about it, if you like. How someone treats you isn't a measure of you.
    no:
      - Then it may have built up slowly. Think of one person who's been kind to you, even once, and spend a bit more time near them.
    unsure:
      - Then it may have built up slowly. Think of one person who's been kind to you, even once, and spend a bit more time near them.
    other:
      - That would hurt anyone. You deserve people who notice you, and it's fine to tell one of them you've been feeling this way.

- id: feelings.anxious
  negatedIntent: feelings.notUpset
  patterns:
    - i am anxious
    - anxious
    - i feel anxious
    - i'm worried
    - i am nervous
    - i have anxiety
    - i'm so nervous right now
    - i feel uneasy
    - i am on edge
    - i'm tense
    - i feel jittery
    - i can't stop worrying
    - my anxiety is bad today
    - i am apprehensive
    - i'm worried sick
    - i have butterflies in my stomach
    - my stomach is in knots
    - i feel restless
    - i'm a nervous wreck
    - i am fretting
    - i worry about everything
    - my mind no rest
    - i am having tension
    - too much tension
    - i'm concerned about something
    - i feel unsettled
    - i have a bad feeling
    - i'm nervous about tomorrow
    - i am really worried about something
    - i feel troubled
    - i'm a bundle of nerves
    - i keep thinking something bad will happen
    - i feel antsy
    - i struggle with anxiety
    - how do i deal with anxiety
    - how do i stop worrying
    - i'm jumpy today
    - my nerves are bad
    - i am feeling a bit worried
    - something is worrying me
    - i feel flustered
    - i'm really anxious about everything
    - i feel fidgety
    - i am perturbed
    - i'm distressed
    - i have the jitters
    - i've been worrying a lot lately
    - i feel uptight
    - i'm full of dread
    - i feel uncomfortable
    - so nervous
    - feeling anxious
    - i'm very worried
    - i'm so worried about it
    - i've been anxious all day
    - i'm a bit nervous about something
    - i get anxious for no reason
    - my anxiety is through the roof
    - i'm worried that things will go wrong
  replies:
    - text: Worry is tiring company. Take one slow breath out. Is it about one thing, or a bit of everything?
      suggestions: [One thing, Everything]
    - text: That knotted feeling is horrible. Is there one thing behind it, or is it everything at once?
      suggestions: [One thing, Everything]
    - I'm sorry, that's hard to sit with. Worries often shrink once they're named. Is it one thing or lots?
    - Let your shoulders drop for a second. There. Is it one worry or a whole crowd?
  followUp:
    choices:
      - keywords: [one, specific, something]
        replies:
          - text: One thing we can look in the eye. Is there anything you can do about it today?
            followUp:
              yes:
                - Then do the smallest piece of it now. Worry hates being turned into a task.
              no:
                - Then write it down with a time to think about it tomorrow. When it comes back, tell it that it has an appointment.
              unsure:
                - Then write it down with a time to think about it tomorrow. When it comes back, tell it that it has an appointment.
              other:
                - Write down the worst, the best and the most likely outcome. The likely one is usually something you can handle.
      - keywords: [everything, lots, crowd, many, all]
        replies:
          - text: Then let's calm the body first. Breathe in for four and out for six, five times. Any easier?
            followUp:
              yes:
                - Good. That works anywhere. If most days feel like this, it's worth telling a doctor or counsellor.
              no:
                - It can take a while. Try a slow walk, and if most days feel like this, tell a doctor or counsellor.
              other:
                - Keep the breaths slow for another minute. Nothing needs solving just now.
    unsure:
      - It doesn't always come with a label. Breathe in for four and out for six a few times, and let your body settle first.
    other:
      - I can see why that's on your mind. Pick out the part you control and take one small step on it.

- id: feelings.panic
  patterns:
    - i am panicking
    - i'm having a panic attack
    - i'm freaking out
    - i get panic attacks
    - i feel panicky
    - i am having an anxiety attack
    - i'm losing it
    - i can't calm down
    - i am spiralling
    - i'm in a panic
    - help me stop panicking
    - i'm shaking with nerves
    - i am hysterical
    - i'm having a meltdown
  replies:
    - That's frightening, so let's slow it down. Feet flat on the floor, in for four, out for six. Can you name three things you see?
    - Panic rises and then it passes. Breathe out slowly, as if cooling tea. What are three things you can see?
    - One breath at a time, longer out than in. Now look around. What can you see?
  followUp:
    no:
      - That's all right. Just keep breathing out slowly, and call someone to sit with you. With chest pain or faintness, get medical help now.
    yes:
      - text: Good. Now notice two things you can hear, and keep the breaths slow. Is it easing?
        followUp:
          yes:
            - Well done. Sip some water and take it slowly. If this keeps happening, a doctor can help.
          no:
            - Ask someone nearby to stay with you. If you have chest pain, feel faint or it won't pass, get medical help now.
          other:
            - Ask someone nearby to stay with you. If you have chest pain, feel faint or it won't pass, get medical help now.
    other:
      - text: Good. Now notice two things you can hear, and keep the breaths slow. Is it easing?
        followUp:
          yes:
            - Well done. Sip some water and take it slowly. If this keeps happening, a doctor can help.
          no:
            - Ask someone nearby to stay with you. If you have chest pain, feel faint or it won't pass, get medical help now.
          other:
            - Ask someone nearby to stay with you. If you have chest pain, feel faint or it won't pass, get medical help now.

- id: feelings.stressed
  negatedIntent: feelings.notUpset
  patterns:
    - i am stressed
    - i'm so stressed out
    - stress is killing me
    - i am under a lot of pressure
    - i feel overwhelmed
    - it's all too much
    - i have too much to do
    - i'm swamped
    - i am frazzled
    - i have a lot on my plate
    - i can't keep up with everything
    - life is stressful
    - stress wan finish me
    - wahala too much
    - i'm stretched thin
    - everything is piling up
    - i'm at my wits end
    - i am snowed under
    - so much stress
    - i've got a lot on my mind
    - i'm struggling to cope with it all
    - i'm so behind on everything
    - i've been really stressed lately
    - this week is so stressful
    - i feel like i'm drowning in things to do
    - i'm a little stressed
    - i feel burdened
    - the pressure is getting to me
    - i am going crazy with stress
    - i feel strained
    - i'm going insane
    - so stressed
    - feeling stressed
    - i'm very stressed today
    - i'm stressed about everything
    - i am completely overwhelmed right now
    - feeling overwhelmed
    - too much stress in my life
    - kind of stressed out lately
  replies:
    - text: That's a lot for one head. What's pressing hardest?
      suggestions: [School, Work, Money]
    - text: Sounds like everything's shouting at once. Which thing is loudest?
      suggestions: [School, Work, Money]
    - Oof. Let's make the pile smaller. What's the biggest thing in it?
  followUp:
    choices:
      - keywords: [school, exam, exams, homework, classes]
        replies:
          - text: Schoolwork looks endless until it's on paper. List it by due date. Is anything due in the next two days?
            followUp:
              yes:
                - Then that's the only thing that exists for now. Give it 25 minutes with the phone face down.
              no:
                - Then you've got room. One piece a day, starting with the one you dread.
      - keywords: [work, job, business]
        replies:
          - text: Work will take all you give it. Could anything be delayed or handed to someone?
            followUp:
              yes:
                - Ask today. People mind an early warning far less than a late surprise.
              no:
                - Then take them strictly one at a time, with a real break in between.
      - keywords: [money, rent, bills, fees]
        replies:
          - Money stress follows you to bed. Write down what's due and when, because exact numbers are less frightening than fog.
    other:
      - text: That's a real weight. Would it help to break it into steps?
        followUp:
          yes:
            - Write down everything, circle the one that matters most today, and do ten minutes of it. The To-Do list here can hold the rest.
          no:
            - Then just let off steam. Sometimes that's the useful thing.

- id: feelings.relax
  repeatable: true
  patterns:
    - help me relax
    - i need to relax
    - how can i relax
    - help me calm down
    - i want to unwind
    - calm me down
    - how do i reduce stress
    - give me a breathing exercise
    - i need to destress
    - relaxation tips
    - how do i manage stress
    - help me breathe
    - i need some peace
    - help me clear my head
    - teach me to meditate
    - say something calming
    - i need to chill
    - how to stay calm
    - i just want to relax
    - how do i calm down
    - how can i calm my mind
    - what can i do to relax
  replies:
    - text: Let's do it now. Drop your shoulders, breathe in for four and out for six, five times over. How do you feel?
      suggestions: [A bit better, Still tense]
    - text: Try this. Squeeze your fists tight for five seconds, then let them go completely. Do the same with your shoulders. How's that?
      suggestions: [A bit better, Still tense]
    - text: Get comfortable and unclench your jaw. Now listen for the furthest sound you can hear, for three slow breaths. How do you feel?
      suggestions: [A bit better, Still tense]
  followUp:
    choices:
      - keywords: [better, good, calm, calmer, relaxed, nice, great]
        replies:
          - text: Lovely. Shall we do one more?
            followUp:
              yes:
                - Close your eyes and picture a place where you felt at ease. Find three details in it, and stay a minute.
              no:
                - Then stay just as you are for a moment. Nothing needs you right now.
      - keywords: [tense, same, still, worse, nothing]
        replies:
          - text: It can take a few goes. Is it your body that's tight, or your thoughts that are busy?
            suggestions: [My body, My thoughts]
            followUp:
              choices:
                - keywords: [body, tight, neck, shoulders]
                  replies:
                    - Stand up, reach for the ceiling, then flop forward and shake out your arms. A slow walk finishes the job.
                - keywords: [thoughts, mind, busy, head]
                  replies:
                    - Pour them onto paper for two minutes, unsorted. They go quieter once they know they won't be forgotten.
              other:
                - Try a slow ten minute walk without the phone. It works on both.
    other:
      - Stay with it for another minute, slowly. There's no way to get this wrong.

- id: feelings.burnout
  patterns:
    - i am burnt out
    - i'm burned out
    - i have burnout
    - i need a break
    - i'm mentally exhausted
    - i am emotionally drained
    - i never get any rest
    - my brain is fried
    - i'm tired all the time
    - i am always exhausted
    - i need time off
    - i've been pushing myself too hard
    - i have nothing left to give
    - why am i always tired
    - i have no time for myself
  replies:
    - Sounds like you've been running on reserve for a while. Could you get even half a day off this week?
    - That's the kind of tired one night doesn't fix. Is there anything you could put down for a week?
    - You can't keep pouring without a refill. Is there room for a proper rest soon?
  followUp:
    yes:
      - Claim it now and guard it like an appointment. No catching up on chores in it.
    no:
      - Then take it in sips, twenty minutes a day that belong to you. If rest never helps, get a check at a clinic.
    unsure:
      - Then take it in sips, twenty minutes a day that belong to you. If rest never helps, get a check at a clinic.
    other:
      - Start with sleep and regular meals, and say no to one thing. If it doesn't lift, a clinic visit is worthwhile.

- id: feelings.scared
  negatedIntent: feelings.notUpset
  patterns:
    - i am scared
    - i'm afraid
    - i feel frightened
    - i am terrified
    - i'm petrified
    - fear dey catch me
    - i'm so scared right now
    - i feel fearful
    - i am spooked
    - something scared me
    - i'm scared stiff
    - that gave me a fright
    - i am creeped out
    - i'm horrified
    - i feel intimidated
    - i am alarmed
    - i'm shaken up
    - i'm terrified about tomorrow
    - so scared
    - i'm really afraid
    - i am very frightened
    - i'm a little scared about it
    - feeling scared
    - i'm scared of what might happen
  replies:
    - text: Fear is a horrible feeling. First things first, are you safe right now?
      suggestions: [Yes, No]
    - Oh, I'm sorry. Take a slow breath. Are you somewhere safe?
    - That sounds unsettling. Are you safe where you are?
  followUp:
    yes:
      - text: Good. Then we can look at it calmly. What's frightening you?
        followUp:
          other:
            - I can see why that shook you. Tell someone near you as well, since fear shrinks in company.
    no:
      - Then get to other people or a safe place now, and call someone you trust or your local emergency number.
    unsure:
      - Then get to other people or a safe place now, and call someone you trust or your local emergency number.
    other:
      - That would rattle anyone. Stay near someone you trust if you can, and if there's real danger, call for help straight away.

- id: feelings.phobia
  patterns:
    - i am afraid of the dark
    - i'm scared of heights
    - i have a phobia
    - i am claustrophobic
    - i'm afraid of flying
    - i am scared of needles
    - i'm terrified of deep water
    - i fear injections
    - i'm scared of ghosts
    - clowns scare me
    - how do i face my fears
    - how can i overcome fear
    - i am scared of thunder
    - my biggest fear is heights
  replies:
    - Fear doesn't listen to logic, annoyingly. It does listen to practice, in steps so small they're almost boring.
    - Plenty of brave people have a fear like that. Slow breaths and a friend beside you make a real difference.
    - Nothing silly about it. Fears tend to grow when avoided and shrink when met a little at a time.

- id: feelings.overthinking
  patterns:
    - i overthink everything
    - i can't stop thinking
    - my mind is racing
    - how do i stop overthinking
    - i think too much
    - my thoughts won't stop
    - i keep replaying it in my head
    - i am overthinking again
    - i'm stuck in my head
    - i have negative thoughts
    - i keep imagining the worst
    - i dey think too much
    - my brain won't switch off
    - i keep dwelling on things
    - i'm overthinking
    - i keep overthinking things at night
    - overthinking is ruining my peace
  replies:
    - Round and round, and never a new answer. Write the thought down in one sentence. It usually looks smaller on paper.
    - That's exhausting. Ask whether there's anything to do about it today. If so, do that. If not, give your hands a job.
    - A busy mind is hard to argue with, so move instead. A walk or some washing up can break the loop.

- id: feelings.confused
  patterns:
    - i feel confused about everything
    - i'm so mixed up
    - i have mixed feelings
    - i feel conflicted
    - i don't know how i feel
    - my head is a mess
    - i am torn
    - i feel bewildered
    - i'm baffled by it all
    - i am perplexed
    - my emotions are all over the place
    - i can't think straight
    - i feel weird
    - i feel strange today
    - i'm feeling emotional
    - something feels off
    - i dey feel somehow
    - i feel puzzled
    - i am uncertain about everything
    - i feel muddled
    - i don't know what's wrong with me
    - i feel ambivalent
  replies:
    - Feelings don't always arrive sorted. Say it in any order. What's on top?
    - That's an uncomfortable muddle to be in. What's been on your mind most?
    - Let's untangle it a thread at a time. What started it?
  followUp:
    unsure:
      - That's fine. Eat, sleep and look again tomorrow. Things often settle by themselves.
    other:
      - That's enough to stir anyone up. You're allowed to feel two ways about it for a while.

- id: feelings.lost
  patterns:
    - i feel lost
    - i don't know what to do with my life
    - i feel stuck
    - i have no direction
    - my life is going nowhere
    - i'm stuck in a rut
    - i don't know what i want
    - i feel behind in life
    - i have no purpose
    - everyone is ahead of me
    - i'm wasting my life
    - my mates have left me behind
    - i am confused about my life
    - i don't know who i am anymore
    - i feel trapped
    - i have no idea what i'm doing with my life
    - i feel so lost lately
    - i'm lost in life
    - i feel stuck in life
    - why am i here
    - i do not know who i am
  replies:
    - That's an unsettling place to be, and far more people are there than admit it. What's one thing you enjoy or do well?
    - You don't need the whole map, only a next step. What makes you lose track of time?
    - That's a heavy feeling. Lives rarely run to schedule, though. What would you try if nobody was watching?
  followUp:
    choices:
      - keywords: [nothing]
        replies:
          - Then ask a friend what you're good at. They often see what you've stopped noticing.
    unsure:
      - That's fine. Try one new thing for a month. Direction tends to come from doing more than from thinking.
    other:
      - text: That's a clue worth following. Could you give it an hour this week?
        followUp:
          yes:
            - Pick the day now. Small experiments are how most people find their way.
          no:
            - Then ten minutes. It only has to be enough to keep the thread in your hand.

- id: feelings.empty
  patterns:
    - i feel empty
    - i feel numb
    - i don't feel anything
    - i feel hollow inside
    - i just don't care anymore
    - i feel dead inside
    - i am apathetic
    - everything feels flat
    - i'm just going through the motions
    - i feel detached
    - i feel blank
    - nothing excites me
    - i feel nothing at all
    - i'm emotionless these days
    - i do not care about anything
  replies:
    - That flatness can be harder than sadness. Has it been like this for long?
    - I'm sorry. Sometimes feelings go quiet after carrying too much. Has it been going on a while?
    - That sounds like a grey place to be. Has it lasted more than a few days?
  followUp:
    yes:
      - Then please tell someone you trust, or a doctor or counsellor. It can lift, and it's easier with help.
    no:
      - Then be gentle and keep to the basics, like food, daylight and a little company. If it stays, tell someone.
    other:
      - Thank you for telling me. Let someone close know as well, even if you can't explain it.

- id: feelings.meh
  patterns:
    - i feel meh
    - so so
    - i'm just okay i guess
    - neither good nor bad
    - i feel blah
    - just surviving
    - i'm hanging in there
    - i am managing
    - we dey manage
    - just getting by
    - today was average
    - my day was okay
    - i feel indifferent
    - it was an ordinary day
    - i'm coping
    - i am surviving
    - getting by
  replies:
    - Somewhere in the middle, then. What would nudge it up a notch?
    - Not every day needs fireworks. What would make this one a little better?
    - Ticking along counts. What's one small thing that would improve it?
  followUp:
    choices:
      - keywords: [sleep, rest, nap]
        replies:
          - A modest and excellent wish. I hope you get it soon.
      - keywords: [money, cash]
        replies:
          - Ah, that would improve most days. I'd send some if I had pockets.
      - keywords: [food, eat]
        replies:
          - Now that sounds achievable. Go and see to it.
    unsure:
      - A favourite song is a cheap experiment. Or ask me for a joke and risk it.
    other:
      - That sounds like a fair thing to want. I hope you get a bit of it today.

- id: feelings.guilty
  patterns:
    - i feel guilty
    - i feel so bad about what i did
    - i did something wrong
    - i am ashamed of myself
    - i regret what i did
    - my conscience is troubling me
    - i hurt someone's feelings
    - i feel remorse
    - i wish i hadn't said that
    - i can't forgive myself
    - i lied to someone
    - i have so many regrets
    - i let everyone down
    - i feel like a bad person
    - i did something bad
    - i feel guilty for yelling at my kid
    - i feel so guilty about it
    - i feel bad for lying to my mum
    - feeling guilty
    - i'm so ashamed
    - i really regret it
  replies:
    - That's an uncomfortable thing to carry, and it shows you care. Is there a way to put some of it right?
    - Feeling this way means your conscience works. Is it something you can mend?
    - You're more than your worst moment. Is there anything you can do to repair it?
  followUp:
    yes:
      - Then do it soon and simply. Own it, say sorry and leave out the word "but".
    no:
      - Then let it change what you do next time. That's all guilt is good for, and after that you can put it down.
    unsure:
      - Then let it change what you do next time. That's all guilt is good for, and after that you can put it down.
    other:
      - Think what you'd tell a friend who'd done the same. You deserve the same fairness.

- id: feelings.mistake
  patterns:
    - i made a mistake
    - i messed up
    - i screwed up
    - i ruined everything
    - i made a big mistake today
    - i did something stupid
    - i blew it
    - i don mess up
    - i got it all wrong
    - i made a mess of things
    - i keep making mistakes
    - i made a bad decision
    - i really goofed
    - i fucked up
  replies:
    - Oh, that sinking feeling. Most mistakes are smaller a week later. Can it be fixed?
    - Welcome to a very large club. Is it fixable?
    - Ouch. Take a breath before you judge yourself. Can any of it be undone?
  followUp:
    yes:
      - Then own up early and bring the fix with you. People remember that more than the slip.
    no:
      - Then take the lesson, since you've already paid for it, and go easy on yourself.
    unsure:
      - Sleep on it if you can, then ask someone level headed. It's rarely as final as it feels.
    other:
      - Sleep on it if you can, then ask someone level headed. It's rarely as final as it feels.

- id: feelings.embarrassed
  patterns:
    - i am embarrassed
    - i'm so embarrassed
    - that was so awkward
    - i feel humiliated
    - i am mortified
    - i made a fool of myself
    - everyone laughed at me
    - i want the ground to swallow me
    - shame catch me
    - i embarrassed myself today
    - i feel so silly
    - i fell down in front of everyone
    - something embarrassing happened
    - i'm cringing at myself
    - i feel foolish
    - that was so embarrassing
    - i feel really embarrassed about it
    - i did something embarrassing in class
    - i am cringing
  replies:
    - Oh no, that hot faced feeling. The good news is that everyone else is busy replaying their own moments.
    - Ouch. It feels enormous now, but people forget these far faster than you will.
    - That stings. Walk back in as if nothing happened, and most people will follow your lead.

- id: feelings.jealous
  patterns:
    - i am jealous
    - i feel jealous
    - i'm envious
    - i envy my friends
    - i keep comparing myself to others
    - everyone has a better life than me
    - how do i stop being jealous
    - i'm jealous of my friend
    - i wish i had what they have
    - other people have it so easy
    - i am green with envy
    - why is everyone doing better than me
    - i get jealous easily
    - seeing their success makes me feel bad
  replies:
    - It takes honesty to admit that. Remember you're comparing your whole life with the part they show.
    - That one stings. It can be a clue, though. Work out exactly what you want from it, and take a step towards that.
    - Nearly everyone feels that and hardly anyone says so. It doesn't make you a bad person.

- id: feelings.disappointed
  patterns:
    - i am disappointed
    - i feel let down
    - i'm gutted
    - that was such a letdown
    - it didn't work out
    - things didn't go as planned
    - i got my hopes up for nothing
    - i feel discouraged
    - i am disheartened
    - i expected better
    - my plans fell through
    - i feel deflated
    - i'm dismayed
    - it didn't go well
    - it went badly
    - i feel defeated
    - so disappointed
    - i'm really disappointed in myself
    - i'm not angry just disappointed
    - i am very disappointed with how it went
    - feeling disappointed
  replies:
    - Ah, I'm sorry. It hurts when you'd hoped for more. What happened?
    - That's a real sinking feeling. What were you hoping for?
    - Oh, what a shame. Do you want to tell me what happened?
  followUp:
    yes:
      - Go on. Start wherever you like.
    no:
      - That's fine. Let it sting for a bit, and think about next steps tomorrow.
    other:
      - text: No wonder you're deflated. Is there another chance at it?
        followUp:
          yes:
            - Then this was the rehearsal. Rest first, then go again.
          no:
            - That's hard. It mattered, so give yourself time before you look for the next thing.
          unsure:
            - That's hard. It mattered, so give yourself time before you look for the next thing.

- id: feelings.hurt
  patterns:
    - i feel hurt
    - my feelings are hurt
    - someone hurt my feelings
    - someone was rude to me
    - i was insulted today
    - i feel offended
    - they said mean things to me
    - someone shouted at me
    - i feel disrespected
    - people are so mean
    - what they said really hurt
    - i got yelled at
    - i feel wounded
    - i was treated unfairly
    - someone called me names
    - i'm really hurt
    - that hurt me a lot
    - i feel so insulted
    - someone was mean to me today
  replies:
    - I'm sorry. That sort of thing can sting for hours. Was it someone close to you?
    - Ouch. You deserve better than that. Was it someone you know well?
    - That's horrible to be on the end of. Is it someone who matters to you?
  followUp:
    yes:
      - That's why it went so deep. When you're calmer, try telling them plainly, "That hurt me".
    no:
      - Then they don't know you well enough for their opinion to count. Don't give them your evening too.
    other:
      - However it came about, it's fair to feel sore. Spend some time with someone who treats you well.

- id: feelings.worthless
  patterns:
    - i feel worthless
    - i am a failure
    - i'm useless
    - i hate myself
    - i am not good enough
    - i'm a loser
    - i can't do anything right
    - i have low self esteem
    - i feel inadequate
    - i'm so stupid
    - i am dumb
    - i feel like an idiot
    - i'm not good at anything
    - i feel like a fraud
    - i am a disappointment
    - i don't like myself
    - i'm not smart
    - i feel pathetic
    - i suck at everything
  replies:
    - That's a harsh thing to hear from your own mind, and I don't believe it's the whole story. Did something happen?
    - I'm sorry you're feeling that. A bad stretch can pass itself off as the truth about you. Did something set it off?
    - You'd never talk to a friend that way, and you deserve the same kindness. Has something knocked you?
  followUp:
    yes:
      - Tell me about it. Whatever it was, it's something that happened, and you're much more than that.
    no:
      - When that voice is always there, it starts to sound like fact. Please tell someone you trust or a counsellor, because it can change.
    unsure:
      - When that voice is always there, it starts to sound like fact. Please tell someone you trust or a counsellor, because it can change.
    other:
      - text: That would knock anyone. Can you think of one thing you've handled well lately, however small?
        followUp:
          no:
            - It's hard to see from inside. Ask someone who loves you, and try believing them.
          yes:
            - Hold on to that. It's evidence, and the harsh voice left it out.
          other:
            - Hold on to that. It's evidence, and the harsh voice left it out.

- id: feelings.appearance
  patterns:
    - i am ugly
    - i feel ugly
    - i hate how i look
    - i'm not pretty
    - i feel fat
    - i hate my body
    - i am too skinny
    - i'm too short
    - i feel unattractive
    - i'm insecure about my looks
    - people tease me about my looks
    - i wish i was beautiful
    - i don't like my face
    - i am not handsome
    - i'm fat
    - i wish i was taller
    - my hair looks terrible today
    - i got a bad haircut
    - i hate my nose
    - i look awful
    - i'm too thin
    - i don't like my skin colour
    - i hate my hair
  replies:
    - I'm sorry you're feeling that. You study yourself more harshly than anyone else ever will. Other people see you laughing and talking.
    - That's a painful thought to carry. Think of the people you love, and how little their looks had to do with it.
    - Mirrors are unkind on low days. Wear something you feel good in, and take a break from other people's best photos.

- id: feelings.proud
  patterns:
    - i am proud of myself
    - i feel proud
    - i did it
    - i finally did it
    - i feel accomplished
    - i achieved my goal
    - i nailed it
    - i made it
    - i succeeded
    - i'm so proud today
    - i pulled it off
    - it went really well
    - i smashed it
    - my hard work paid off
    - i feel like a champion
    - i'm really proud of what i did
    - feeling proud
    - i'm very proud of my work
  replies:
    - Well done, you! Take a moment to enjoy it. What was the hardest part?
    - Yes! That's a feeling you earned. What did it take?
    - Brilliant! Boasting is allowed here. What are you proudest of?
  followUp:
    other:
      - And you saw it through. Remember that next time something looks too big.

- id: feelings.grateful
  patterns:
    - i feel grateful
    - i am thankful
    - i feel blessed
    - i'm so lucky
    - i am grateful for my life
    - i have so much to be thankful for
    - i feel fortunate
    - i'm counting my blessings
    - my heart is full
    - i appreciate what i have
    - i feel loved
    - i'm thankful for today
    - i am touched by their kindness
    - someone was really kind to me today
    - i'm so grateful
    - feeling blessed today
    - i'm really thankful for everything
  replies:
    - What a good way to feel. If there's a person behind it, tell them. It'll make their day.
    - That's lovely. Write it down somewhere, for a day when you need reminding.
    - That warms the whole chat. Noticing the good things is a skill, and you've got it.

- id: feelings.calm
  negatedIntent: feelings.stressed
  patterns:
    - i feel calm
    - i am relaxed
    - i feel peaceful
    - i'm content
    - i am at peace
    - i feel at ease
    - i'm feeling mellow
    - i feel serene
    - i am satisfied with life
    - i feel comfortable
    - my mind is at rest
    - i'm feeling chill
    - i feel cosy
    - i am carefree today
    - i feel tranquil
    - feeling calm today
    - i'm pretty relaxed right now
    - i feel so peaceful this morning
  replies:
    - That's an underrated feeling. Stay in it as long as you can.
    - Lovely. I'll keep my voice down so it doesn't fly off.
    - Nothing to chase and nothing to fix. Enjoy that.

- id: feelings.relieved
  patterns:
    - i am relieved
    - what a relief
    - that's a weight off my shoulders
    - i'm glad it's over
    - thank goodness that's done
    - i can finally breathe
    - it turned out fine
    - phew
    - the problem is solved
    - i was worried for nothing
    - it all worked out
    - i feel so much lighter
    - it's finally over
    - crisis averted
  replies:
    - Phew! There's nothing like that first easy breath afterwards.
    - Oh, good. You can put your shoulders back down now.
    - What a weight to be rid of. Do something nice with the space it's left.

- id: feelings.better
  negatedIntent: feelings.notBetter
  patterns:
    - i feel better
    - i'm feeling better now
    - i feel much better today
    - i am a bit better
    - i'm getting better
    - things are looking up
    - i've cheered up
    - i am calmer now
    - i have recovered
    - i'm okay now
    - my mood has improved
    - body don better
    - i'm on the mend
    - things are improving
    - i'm not sad anymore
    - i'm feeling so much better thanks
    - feeling a lot better
    - a little better today
    - i'm better than yesterday
    - much better now
  replies:
    - I'm so glad. Keep doing whatever helped.
    - That's good to hear. Take it gently, there's no need to catch up all at once.
    - Oh, good! Even a little better is the right direction.

- id: feelings.notBetter
  patterns:
    - i don't feel better
    - i still feel bad
    - it's getting worse
    - i feel worse
    - nothing is helping
    - i'm not getting better
    - i still feel the same
    - things are not improving
    - i've tried everything
    - it still hurts
    - nothing has changed
    - i'm still struggling
    - it keeps getting harder
    - i am still not okay
  replies:
    - I'm sorry. It's discouraging when it won't shift. This is a good point to bring in someone you trust, or a health worker.
    - That's wearing, and it isn't your fault. Don't tough it out alone. Tell someone near you how it really is.
    - I'm sorry it's dragging on. Some things need more help than a chat can give, and asking for it is a sensible move.

- id: feelings.hopeful
  negatedIntent: feelings.future
  patterns:
    - i feel hopeful
    - i am optimistic
    - i feel confident
    - i have a good feeling about this
    - things will get better
    - i believe in myself
    - i feel positive
    - i can do this
    - tomorrow will be better
    - e go better
    - i think it will work out
    - i'm feeling brave
    - better days are coming
    - i'm feeling lucky
  replies:
    - That's the spirit. Take one step while the feeling's fresh.
    - I like the sound of that. Hope and a bit of a plan go a long way.
    - Good! Keep that somewhere handy for the wobbly days.

- id: feelings.surprised
  patterns:
    - i am shocked
    - i'm so surprised
    - i can't believe what happened
    - i am stunned
    - i'm speechless
    - i am amazed
    - i didn't see that coming
    - i'm astonished
    - i am flabbergasted
    - e shock me
    - i'm in shock
    - my mind is blown
    - i'm gobsmacked
    - something crazy happened today
  replies:
    - text: Now you've got my attention. A good surprise or a bad one?
      suggestions: [A good one, A bad one]
    - Goodness. Is it the good kind of shock or the bad kind?
    - That sounds big. Good or bad?
  followUp:
    choices:
      - keywords: [good, great, nice]
        replies:
          - The best kind! Tell me everything.
      - keywords: [bad, terrible, awful]
        replies:
          - Oh no. Sit down for a minute, then tell me what happened.
    other:
      - Give it a moment to sink in, then tell me the whole story.

- id: feelings.disgusted
  patterns:
    - i am disgusted
    - i feel disgusted
    - i'm grossed out
    - i saw something disgusting
    - it makes me sick
    - i am appalled
    - i'm revolted
    - it turned my stomach
    - i feel repulsed
    - i am sickened by it
    - what i saw was so gross
    - it made my skin crawl
    - i stepped in something nasty
    - the smell here is horrible
  replies:
    - Ugh. That sort of thing is hard to shake off. Some fresh air might help.
    - That sounds thoroughly unpleasant. Say the word and I'll change the subject.
    - Yuck. I hope you can put some distance between you and it.

- id: feelings.unmotivated
  patterns:
    - i have no motivation
    - i feel lazy
    - i don't feel like doing anything
    - i am unmotivated
    - i can't be bothered
    - i'm so lazy today
    - i've lost my drive
    - i did nothing all day
    - i am not motivated
    - i can't get started
    - i feel unproductive
    - i wasted the whole day
    - i don't want to do anything
    - i no get ginger
    - i feel uninspired
    - how do i stop being lazy
    - feeling lazy
    - i have zero motivation today
    - i'm too lazy to get up
    - i can't find the motivation to do anything
  replies:
    - Those days happen. Motivation usually turns up after you start. Is there one thing you could do for two minutes?
    - No lecture from me. Could you manage one tiny job, just to get the wheels turning?
    - Sometimes that's just tiredness in disguise. Fancy trying two minutes of something?
  followUp:
    yes:
      - text: Go on, then. You're allowed to stop after two. What will it be?
        followUp:
          other:
            - Good choice. Off you go, and come back to boast.
    no:
      - Then rest on purpose and enjoy it. It works much better without the guilt.
    other:
      - Make the first step so small it's silly, like opening the book. The second comes easier.

- id: feelings.givingUp
  patterns:
    - i feel like giving up
    - i want to quit
    - it's too hard
    - i can't do this
    - what's the point of trying
    - i keep failing
    - nothing i do works
    - i'm tired of trying
    - i am ready to throw in the towel
    - i'll never succeed
    - my efforts are wasted
    - should i give up
    - i'm not making any progress
    - i don try tire
  replies:
    - It's so draining to try and not see it pay off. Rest before you decide anything. What's been the struggle?
    - You sound worn down, and that usually means you've been trying hard. What are you up against?
    - I'm sorry it's this hard. What is it you've been battling with?
  followUp:
    choices:
      - keywords: [life, everything, living]
        replies:
          - That sounds very heavy. Please tell someone you trust today, and if you're thinking of hurting yourself, call local emergency help now.
    other:
      - text: That's a tough one. Would a different approach be worth one more try?
        followUp:
          yes:
            - Then ask someone who's done it what they'd change. One outside eye can save months.
          no:
            - Then pause it for a few days. Decide when you're rested, and either answer will be a better one.
          unsure:
            - Then pause it for a few days. Decide when you're rested, and either answer will be a better one.

- id: feelings.lifeIsHard
  patterns:
    - life is hard
    - life sucks
    - my life is a mess
    - life is unfair
    - i hate my life
    - nothing goes right for me
    - why does this always happen to me
    - i'm going through a lot
    - i have so many problems
    - everything is falling apart
    - things are tough right now
    - life no easy
    - i am having a hard time
    - i am suffering
    - why me
    - i'm struggling
    - this life no balance
    - life is so unfair sometimes
    - i feel helpless
    - i feel powerless
    - i am desperate
    - my life is terrible
    - i can't catch a break
    - it's one thing after another
    - this year has been awful
    - life is so hard right now
    - my life sucks
    - things have been really hard lately
    - life has been tough
    - nothing is going right
    - nothing is working out for me
    - everything is going wrong
  replies:
    - I'm sorry. It sounds like you've had more than your share. What's the hardest part right now?
    - Some stretches really are uphill all the way. What's weighing most?
    - That sounds exhausting. You needn't solve it all today. What's hurting most?
  followUp:
    choices:
      - keywords: [everything, all]
        replies:
          - Then just look after today. Eat, rest and let one person know how things are.
      - keywords: [money, rent, fees, job]
        replies:
          - Money trouble makes everything else harder. Tell me what's most urgent and we'll think it through.
    other:
      - text: That's a lot for one person. Is anyone helping you with it?
        followUp:
          yes:
            - I'm glad. Lean on them, you'd do the same in their place.
          no:
            - Try asking one person for one specific thing. People often want to help and don't know how.

- id: feelings.cheerUp
  repeatable: true
  patterns:
    - cheer me up
    - make me feel better
    - i need cheering up
    - i need some comfort
    - say something to lift my mood
    - tell me it will be okay
    - i need encouragement
    - i need a kind word
    - comfort me
    - lift my spirits
    - how can i feel better
    - i need reassurance
    - will everything be alright
    - brighten my day
    - make me happy
  replies:
    - You've got through every bad day so far, including the ones you were sure you wouldn't. That's quite a record.
    - Somebody out there still remembers a kind thing you did and forgot about.
    - How you feel now isn't how you'll always feel. Put on the song you can't sit still to, and give it three minutes.
    - You don't have to sort out your whole life today. Something to eat and one friendly voice will do.

- id: feelings.homesick
  patterns:
    - i am homesick
    - i miss home
    - i want to go home
    - i miss my hometown
    - i miss my country
    - i'm far from home
    - i miss my village
    - i miss home cooking
    - being away from home is hard
    - i haven't been home in ages
    - i feel like a stranger here
    - i miss my own bed
    - living away from home is lonely
    - i am missing my native place
    - feeling homesick
    - i'm really homesick today
    - i miss home so much
  replies:
    - Home has a way of tugging at you. What do you miss most?
    - That ache means you've got somewhere worth missing. What's the first thing you'd do there?
    - Oh, that's a tender one. What do you miss most about it?
  followUp:
    choices:
      - keywords: [food, eat, cooking]
        replies:
          - Nothing tastes quite like it. Ask for the recipe and make a brave attempt.
      - keywords: [family, mum, mom, mother, people, friends, parents]
        replies:
          - It's always the people. Send a voice note. They're probably missing you too.
    other:
      - I can see why you'd miss that. I hope you're back there before long.

- id: feelings.missSomeone
  patterns:
    - i miss someone
    - i miss her
    - i miss him
    - i miss them so much
    - i really miss her today
    - i wish he was here
    - i wish she was here
    - i'm missing someone special
    - i can't stop missing him
    - it hurts to miss someone
    - i long to see them again
    - i haven't seen her in so long
    - i keep thinking about him
    - i can't stop thinking about her
  replies:
    - Someone can take up a lot of room by not being there. What do you miss most about them?
    - That's a real ache. They must matter a lot. What are they like?
    - It's hard when the person on your mind isn't in the room. What comes back to you most?
  followUp:
    other:
      - I can see why they stay with you. Writing down what you'd like to tell them can ease it, even if it's never sent.

- id: feelings.nostalgic
  patterns:
    - i feel nostalgic
    - i miss the old days
    - i miss my childhood
    - i wish i could go back in time
    - things were better before
    - i was looking at old photos
    - i miss being a kid
    - i keep thinking about the past
    - those were the days
    - i miss my school days
    - i'm feeling sentimental
    - time flies so fast
    - i miss how things used to be
    - that brings back memories
  replies:
    - The past does have lovely lighting. Which memory do you go back to most?
    - Sweet and a little sore at the same time, isn't it? What would you go back for?
    - Ah, a trip down memory lane. What stands out most?
  followUp:
    other:
      - That's a good one to have kept. If someone shared it with you, remind them of it today.

- id: feelings.shy
  patterns:
    - i am shy
    - i'm socially awkward
    - i have social anxiety
    - i get nervous around people
    - i don't know what to say to people
    - i am timid
    - how do i stop being shy
    - i'm bad at talking to people
    - i find it hard to talk to strangers
    - i freeze in conversations
    - i'm too quiet
    - i feel self conscious
    - i'm bad at small talk
    - how do i start a conversation
  replies:
    - Lots of lovely people find that hard. You don't need to be dazzling, just curious. Ask one question and follow the answer.
    - It feels far more visible than it is. Start with tiny exchanges, like greeting a shopkeeper, and build from there.
    - You're doing fine with me. Try a remark about whatever you're both looking at, then a question. That's most of the trick.

- id: feelings.future
  patterns:
    - i'm worried about the future
    - i am scared of the future
    - what if i never succeed
    - i'm afraid of failing in life
    - my future looks uncertain
    - i am not hopeful
    - i don't know what will happen to me
    - i'm scared of growing up
    - i fear failure
    - i'm anxious about what comes next
    - will i ever make it in life
    - i'm afraid of change
    - adulting is hard
    - i worry about my future a lot
  replies:
    - Not knowing is hard. You only ever have to handle it a day at a time, though, and you've had practice at that.
    - The future looks huge from a distance. Pick one useful thing to do this month and let that be your answer for now.
    - Worrying about it shows you care how it turns out. Nearly everyone who looks sure is working it out as they go.

- id: feelings.vent
  patterns:
    - i need to vent
    - can i vent
    - i need to get something off my chest
    - i just want someone to listen
    - can i rant for a minute
    - i need to talk about my feelings
    - i have a problem
    - something is bothering me
    - i need someone to talk to
    - can i share my problem with you
    - i don't want advice just listen
    - something happened today
    - i have bad news
    - something bad happened
  replies:
    - Go ahead. It doesn't need to be tidy or polite.
    - Of course. Start anywhere, and take as long as you like.
    - You've got my full attention. Tell me what's going on.

- id: feelings.wantSpace
  patterns:
    - i want to be alone
    - i need some space
    - i don't want to see anyone
    - people exhaust me
    - i hate people
    - i don't feel like talking to anyone
    - i need time to myself
    - i'm tired of people
    - my social battery is dead
    - i want some peace and quiet
    - people are annoying
    - everyone is getting on my nerves
    - i just want to hide
    - i don't trust anyone
  replies:
    - People can be a lot. Take some quiet, and keep one good person within reach for afterwards.
    - Sounds like you've had your fill of humans for now. Luckily, I don't count.
    - A bit of distance can do you good. A walk by yourself is a respectable way to escape.

- id: feelings.heartbroken
  patterns:
    - i am heartbroken
    - my heart is broken
    - i feel crushed
    - i'm broken inside
    - i am brokenhearted
    - my heart hurts
    - i feel shattered inside
    - my heart aches
    - i'm heartsick
    - i feel broken
    - i am hurting so much
    - my world has fallen apart
    - i'm in emotional pain
    - it broke my heart
    - i feel torn apart
  replies:
    - Oh, I'm so sorry. That kind of hurt is almost physical. Do you want to tell me what happened?
    - I'm so sorry. Something must have mattered a great deal. Would it help to talk about it?
    - That sounds very painful. Take your time. Do you want to say what's happened?
  followUp:
    yes:
      - Go ahead, however it comes out.
    no:
      - That's all right. You only have to get through today, and you can do it slowly.
    other:
      - No wonder it hurts so much. Stay close to someone kind for the next few days.

- id: feelings.playful
  patterns:
    - i'm feeling silly
    - i feel mischievous
    - i'm in a playful mood
    - i feel goofy
    - i'm feeling cheeky
    - i feel adventurous
    - i'm feeling spontaneous
    - i am in a funny mood
    - i've got the giggles
    - i'm feeling wild today
    - i feel creative
    - i'm feeling curious
    - i feel like doing something crazy
    - i'm in a joking mood
  replies:
    - Ooh, that's a mood with possibilities. Use it before it wears off.
    - My favourite kind of company. Ask me for a riddle and let's see what happens.
    - Excellent. The day could do with a bit of that.

- id: feelings.vulnerable
  patterns:
    - i feel vulnerable
    - i feel fragile today
    - i'm feeling sensitive
    - i feel small
    - i am feeling raw
    - i feel exposed
    - everything is getting to me
    - i feel delicate
    - i'm barely holding it together
    - i'm tired of pretending i'm fine
    - i'm tired of being strong
    - i hide my feelings
    - i fake a smile every day
    - i keep everything inside
  replies:
    - Holding yourself together takes a lot of energy. You can put it down here for a bit.
    - Some days the skin's just thinner. Keep things gentle, and stay near people who are easy to be with.
    - It took something to say that. Letting one person see how you really are can be a huge relief.

- id: feelings.sadWithoutReason
  patterns:
    - i'm sad for no reason
    - i don't know why but i feel sad
    - i feel down and i don't know why
    - nothing is wrong but i feel low
    - why am i so sad
    - i get sad out of nowhere
    - i should be happy but i'm not
    - i feel like crying for no reason
    - why do i feel so down
    - i can't explain why i'm unhappy
    - my life is fine but i still feel sad
    - sadness just comes over me
    - i suddenly feel low
    - why do i feel this way
  replies:
    - That's confusing as well as heavy. Moods don't always hand over a reason, so check the basics, like sleep, food and company.
    - You don't need a reason to be allowed to feel it. A little daylight and a friendly voice can help, and a doctor can if it lasts for weeks.
    - I'm sorry. Sometimes it's lots of small things rather than one big one. Be gentle with yourself today.

- id: feelings.worriedAboutSomeone
  patterns:
    - i'm worried about my brother
    - i'm worried about my mum
    - i am worried about my dad
    - i'm concerned about my sister
    - i'm scared for my family
    - my husband isn't home yet and i'm worried
    - i can't reach my mother
    - i worry about my parents
    - i'm worried about my girlfriend
    - i'm anxious about my daughter
    - i'm afraid something has happened to him
    - my brother is not himself lately
    - i'm worried about someone
    - i am worried about my wife
  replies:
    - It's hard when the worry is about someone you love. What's making you uneasy?
    - That kind of worry is hard to put down. What's been going on with them?
    - They're lucky to have someone who notices. What's worrying you most?
  followUp:
    other:
      - text: I can see why that's on your mind. Is there someone else who knows them that you could talk to?
        followUp:
          yes:
            - Do that today. Two of you will see it more clearly, and can act quickly if you need to.
          no:
            - Then let them know you're thinking of them. If you ever believe they're in danger, call for local help straight away.
          other:
            - Then let them know you're thinking of them. If you ever believe they're in danger, call for local help straight away.

- id: feelings.longDayAtWork
  patterns:
    - long day at work
    - long day at school
    - i had a long day at work
    - work was exhausting today
    - school was so tiring today
    - i had a tiring day at the office
    - that shift wore me out
    - i had a long day of classes
    - it was a long day at the shop
    - i had a hectic day at work
    - back to back lectures all day
    - i had a stressful day at work
    - i had a long day at the market
    - work drained me today
  replies:
    - text: That takes it out of you. Are you done for the day?
      suggestions: [Yes, Not yet]
    - text: All those hours of being switched on. Can you stop now?
      suggestions: [Yes, Not yet]
    - Then you've earned a sit down. Is the rest of the day yours?
  followUp:
    yes:
      - text: Good. What helps you unwind?
        followUp:
          unsure:
            - Try food, a wash and ten minutes of lying flat. It's a classic for a reason.
          other:
            - Then that's the only job left today.
    no:
      - Take ten minutes and eat something first. Then do only what can't wait.

- id: feelings.reassurance
  patterns:
    - is everything going to be ok
    - will i be ok
    - will it get better
    - tell me it will be alright
    - does it get easier
    - is it just me
    - am i the only one
    - do you think i am normal
    - will this feeling pass
    - does everyone feel like this
    - will things ever change
  replies:
    - I can't see ahead, but few feelings last for ever, and hardly any are yours alone. What's going on?
    - Many people have asked that on a hard day and been glad they kept going. What's worrying you?
    - I won't make promises, but things do shift, and you needn't face them alone. Tell me what's happened?

- id: feelings.trust
  patterns:
    - i have trust issues
    - i can not trust anyone
    - i find it hard to open up
    - i push people away
    - i am afraid of getting hurt again
    - i do not let people in
    - people always let me down
    - how do i learn to trust again
    - i am scared of commitment
    - i have built walls around myself
    - trusting people is hard for me
  replies:
    - That usually starts as protection, and for a reason. Trust can go a small step at a time. Is there anyone who feels a little safer than the rest?
    - Guarding yourself makes sense, though it gets lonely. Is there one person you could try with something small?
    - Saying it here is a bit of opening up already. Is there anyone you'd like to be closer to?
  followUp:
    yes:
      - Start there. Share something small and see how they treat it.
    no:
      - Then there's no hurry. Notice who keeps their small promises.

- id: feelings.unlucky
  patterns:
    - i have bad luck
    - i never win anything
    - just my luck
    - i must be cursed
    - i always lose
    - story of my life
    - luck is never on my side
    - my village people are after me
    - i am so unlucky
    - i have the worst luck
    - i am jinxed
  replies:
    - It's wearing when nothing falls your way. What was it this time?
    - Bad runs feel personal, though they aren't. What happened?
    - You're surely due a good turn. What's the latest?

- id: feelings.trying
  patterns:
    - i am trying
    - i am doing my best
    - i am working on it
    - i am getting there
    - i am making progress
    - one day at a time
    - slowly but surely
    - i keep pushing
    - i will not give up
    - i am giving it all i have
    - i try my hardest
    - baby steps
    - i am putting in the effort
  replies:
    - That counts for a lot. Keep at it, and be fair to yourself.
    - Effort often shows late, but it does show.
    - I believe you. Slow progress is still progress.
