- id: sleep.cannotSleep
  patterns:
    - i can't sleep
    - can't sleep
    - i cannot fall asleep
    - i have insomnia
    - i'm still awake
    - sleep won't come
    - i am tossing and turning
    - i'm wide awake in bed
    - sleep no dey come
    - i no fit sleep
    - i am not getting sleep
    - i'm having trouble sleeping
    - i am unable to sleep
    - i've been lying awake for hours
    - it's late and i can't sleep
    - i'm tired but i can't sleep
    - another sleepless night
    - i struggle to sleep at night
    - why can't i sleep
    - sleep is not coming
    - i'm up at 3am again
    - i find it hard to fall asleep
    - i can't seem to fall asleep tonight
    - it's 2am and i'm still up
    - i've been trying to sleep for hours
    - my mind won't let me sleep
    - neend nahi aa rahi
    - i can't sleep at night these days
  replies:
    - text: Oh, that's frustrating. The harder you chase sleep, the faster it runs. Is it your mind or your body that won't settle?
      suggestions: [My mind, My body, It's the noise]
    - text: Lying awake is lonely work. What's keeping you up, a busy mind or a restless body?
      suggestions: [Busy mind, Restless body, It's the heat]
    - text: That's miserable, I'm sorry. Let's see if we can coax it. Is it your thoughts, your body or the room?
      suggestions: [My thoughts, My body, The room]
  followUp:
    choices:
      - keywords: [mind, thoughts, thinking, worry, worried, stress, both]
        replies:
          - text: Minds love a night shift. Write down what's circling, so it can wait for morning. Want a trick for drifting off?
            suggestions: [Yes please, No thanks]
            followUp:
              yes:
                - Pick a word, like "market". For each letter, slowly picture things that start with it. It's just dull enough to work.
              no:
                - Then tell me what's on your mind. Sometimes saying it is enough.
      - keywords: [body, restless, legs, energy]
        replies:
          - text: Get up for ten minutes, keep the light low and stretch gently. Want something to try once you're back in bed?
            suggestions: [Yes please, No thanks]
            followUp:
              yes:
                - Tighten your toes for five seconds and let go. Work slowly up to your face. Plenty of people never reach the shoulders.
              no:
                - All right. Lying quietly is still rest, so don't watch the clock.
      - keywords: [heat, hot, room, mosquitoes, cold]
        replies:
          - It's hard to drop off when you're uncomfortable. Fix the one thing you can, with a damp cloth, a net or another cover, then lie still and breathe slowly.
      - keywords: [noise, noisy, loud, snoring, generator]
        replies:
          - Noise is the worst, because you start listening for it. A fan or a radio turned very low gives your ears something duller.
      - keywords: [exam, exams, test]
        replies:
          - Exam nerves, then. Jot down the first topic for tomorrow and call it a day. Sleep is when revision sticks.
      - keywords: [phone]
        replies:
          - Ah, and here I am on it. Dim the screen, put it out of reach, and I won't be offended.
    unsure:
      - Sometimes there's no reason. Dim the screen, breathe out slowly and aim only to rest. Sleep tends to sneak in after.
    other:
      - That would keep anyone up. It can wait until morning, though. Dim the screen and try ten slow breaths, longer out than in.

- id: sleep.beforeExam
  patterns:
    - can't sleep exam on friday
    - i can't sleep because of my exam
    - can't sleep exam tomorrow
    - i have an exam tomorrow and i can't sleep
    - too nervous about my test to sleep
    - exam stress is keeping me awake
    - i'm lying awake thinking about exams
    - can't sleep test on monday
    - i can't sleep my exams start next week
    - no sleep because of exam tension
    - i have a paper in the morning and sleep won't come
    - finals are keeping me up at night
    - exam dey and i no fit sleep
    - worried about my exam and cannot sleep
    - i can't sleep i have a test coming
  replies:
    - text: An exam on the way and a brain that won't clock off. That's rough. Is it nerves, or a topic you haven't covered?
      suggestions: [Just nerves, A topic]
    - text: Exams do love to visit at bedtime. Even lying quietly helps, so don't panic about the sleep. Is it nerves, or one topic that's bothering you?
      suggestions: [Just nerves, One topic]
    - text: No wonder you're awake with an exam hanging over you. Is it general nerves or a particular topic?
      suggestions: [Just nerves, A topic]
  followUp:
    choices:
      - keywords: [nerves, nervous, fear, scared, both]
        replies:
          - text: Nerves mean you care, and one poor night won't erase what you know. Want a way to settle?
            suggestions: [Yes please, No thanks]
            followUp:
              yes:
                - Breathe in for four and out for six, counting the breaths down from thirty. If you lose count, that's a good sign.
              no:
                - All right. Screen down, eyes shut, and let resting be enough.
      - keywords: [topic, subject, covered, maths, physics, chemistry]
        replies:
          - text: Write it on a scrap of paper as your first job after waking. Can you give it half an hour then?
            followUp:
              yes:
                - Then it's handled, and you're off duty. It'll go in faster after sleep.
              no:
                - Then let it go and trust what you do know. A rested head picks up more marks than one extra topic.
    other:
      - Write down the first thing you'll revise, then leave it on the paper. Sleep is when what you've studied settles in.

- id: sleep.tips
  repeatable: true
  patterns:
    - help me sleep
    - how can i sleep better
    - how do i fall asleep faster
    - give me tips for sleeping
    - what helps with sleep
    - how to get good sleep
    - how do i fix my sleep schedule
    - my sleep pattern is messed up
    - any trick to fall asleep
    - i want to sleep earlier
    - how to cure insomnia
    - put me to sleep
    - what should i do before bed
    - i need a bedtime routine
  replies:
    - Get up at the same time every day, even after a bad night. Bedtime tends to fall into line behind it.
    - Give yourself a dull half hour before bed, with low light and the phone out of reach. Yes, that includes me.
    - Keep tea, coffee and cola to the first half of the day, and get some daylight early.
    - In bed, walk a route you know well in your head, noticing every door and tree. Few people reach the end.

- id: sleep.sleepy
  negatedIntent: sleep.notSleepy
  patterns:
    - i am sleepy
    - i'm so sleepy
    - i feel drowsy
    - i can't keep my eyes open
    - i keep yawning
    - i'm falling asleep
    - sleep dey catch me
    - i need sleep
    - i want to sleep
    - i'm half asleep
    - i am dozing off
    - sleep is coming
    - my eyes are heavy
    - i could sleep for a week
    - i'm nodding off
    - i am feeling very sleepy in office
    - i'm getting sleepy
    - i feel groggy
    - i'm so sleepy today
    - i'm ready to crash
  replies:
    - Your eyelids have voted. Can you go and lie down?
    - That's your body asking nicely. Are you free to sleep?
    - I can almost hear the yawning. Is bed an option?
  followUp:
    yes:
      - Then off you go before the feeling passes. Sleep well.
    no:
      - Then cold water on the face, and stand up for a bit. It'll buy you a little while. No driving like that, though.
    other:
      - Grab the first chance you get. Everything's easier after sleep.

- id: sleep.notSleepy
  patterns:
    - i am not sleepy
    - i don't want to sleep
    - i don't feel like sleeping
    - i'm staying up late
    - i am a night owl
    - i always sleep late
    - i'm not ready for bed
    - i stay up all night
    - i don't want to go to bed yet
    - i like staying up
    - i'm up late tonight
    - i work best at night
    - i never go to bed early
    - i am not a morning person
  replies:
    - A night owl! The quiet hours do have their charm. Just leave something for the morning version of you.
    - The world's more peaceful when everyone else is asleep. Shame about the alarm clock.
    - Late hours suit some people. I keep all hours myself, so you'll have company.

- id: sleep.sleptBadly
  patterns:
    - i didn't sleep well
    - i slept badly
    - i barely slept last night
    - i only got three hours of sleep
    - i was up all night
    - i had a rough night
    - i keep waking up at night
    - i am sleep deprived
    - i haven't slept
    - i didn't get enough sleep
    - i stayed up too late
    - i couldn't sleep last night
    - i pulled an all nighter
    - i no sleep well
    - i woke up in the middle of the night
    - i didn't get much sleep last night
    - i only slept four hours
    - i keep waking up at 4am
    - i slept terribly
    - i was up till 3 last night
  replies:
    - Oof, everything's harder on short sleep. Daylight, water and an early night are your friends.
    - That leaves you foggy. Keep things simple, and take a twenty minute nap if you get the chance.
    - Poor you. Don't trust any gloomy thoughts until you've had a proper night's rest.

- id: sleep.sleptWell
  negatedIntent: sleep.sleptBadly
  patterns:
    - i slept well
    - i had a good sleep
    - i slept like a baby
    - i got a full night's sleep
    - i slept like a log
    - i had a great nap
    - i slept for ten hours
    - best sleep in ages
    - i finally got some sleep
    - i slept in today
    - i had a lie in
    - i woke up refreshed
    - last night i slept great
    - i had a sound sleep
  replies:
    - Lovely. The whole world looks more reasonable after good sleep.
    - That's the best free thing there is. Whatever you did, do it again.
    - Fully charged, then! I hope the day deserves you.

- id: sleep.nightmare
  patterns:
    - i had a nightmare
    - i had a bad dream
    - i keep having nightmares
    - a scary dream woke me up
    - i dreamt something terrible
    - i woke up frightened from a dream
    - i dreamed someone was chasing me
    - i had a horrible dream last night
    - i'm afraid to sleep because of bad dreams
    - i dreamt that i was falling
    - nightmares keep waking me
    - my dream really scared me
    - i get bad dreams
    - i dreamt that someone died
  replies:
    - Those can cling on after you wake. It's over, and a dream isn't a forecast. Do you want to tell me about it?
    - How horrible. Have some water and look round at the real room for a moment. Would it help to tell it?
    - Brains make dreadful films sometimes. Do you want to talk about it?
  followUp:
    yes:
      - text: Go ahead. They usually lose their teeth in the telling.
        followUp:
          other:
            - No wonder it shook you. Try giving it a silly ending in your head. It takes some of the power out.
    no:
      - Then let it fade. Think of somewhere you like being instead.
    other:
      - That would unsettle anyone. It was only a dream, even if your heart took it seriously.

- id: sleep.dream
  patterns:
    - i had a dream last night
    - i had a weird dream
    - i had a strange dream
    - i had a lovely dream
    - i dreamt i was flying
    - what does my dream mean
    - i dreamed about my friend
    - i keep having the same dream
    - i had the funniest dream
    - can i tell you my dream
    - i have vivid dreams
    - i saw a dream yesterday
    - my dream felt so real
    - i dreamt about my ex
  replies:
    - Dreams are such odd storytellers. I can't decode them, but I love hearing them. What do you remember most?
    - Ooh, the night cinema. What's the part that stuck with you?
    - They often borrow from whatever's been on your mind. How did it leave you feeling?
  followUp:
    other:
      - Funny what a sleeping mind comes up with. Jot it down if you want to keep it, because they fade fast.

- id: sleep.nap
  patterns:
    - i need a nap
    - i'm going to take a nap
    - should i take a nap
    - i love naps
    - time for a nap
    - i want to rest for a bit
    - i feel like napping
    - i'll have a quick snooze
    - how long should i nap
    - i'm going to lie down for a while
    - afternoon naps are the best
    - make i rest small
    - i love sleeping
    - sleeping is my hobby
    - i might take a nap
    - i could use a nap
    - i really want a nap right now
    - about to take a nap
  replies:
    - A nap is one of life's great bargains. Twenty minutes refreshes you, and two hours makes you forget what year it is.
    - I'm firmly in favour of a good lie down. Set an alarm if you've got somewhere to be.
    - Rest is never wasted. Just keep naps early enough that they don't steal from tonight.

- id: sleep.justWoke
  patterns:
    - i just woke up
    - i just got up
    - i'm still in bed
    - i woke up early today
    - i just got out of bed
    - i am barely awake
    - i just wake
    - i don't want to get out of bed
    - just waking up
    - i woke up a few minutes ago
    - i just woke up from a nap
    - i'm lying in bed
    - my bed is too comfortable
    - i've been up since five
    - just woke up
    - i woke up at 6 this morning
    - just laying in bed
    - i'm still lying in bed
  replies:
    - Leaving a bed is one of the day's great injustices. A stretch and some water make it easier.
    - No sudden moves, then. Let the brain arrive in its own time.
    - Beds are at their most persuasive just when you have to leave them. Take it slowly.

- id: sleep.wakeEarly
  patterns:
    - how do i wake up early
    - i can't wake up in the morning
    - i overslept
    - i keep hitting snooze
    - i slept through my alarm
    - i always wake up late
    - i sleep too much
    - i want to become a morning person
    - i have to wake up early tomorrow
    - tips for getting up early
    - i struggle to get up
    - i woke up late today
    - i hate waking up early
    - my alarm didn't go off
  replies:
    - Mornings are won the night before. Go to bed a little earlier and put the alarm across the room.
    - Beds fight dirty in the morning. Get light on your face and water in you before you start negotiating.
    - Getting up is hard. Lay your things out the night before, and give yourself something nice to get up for.

- id: sleep.howMuch
  patterns:
    - how much sleep do i need
    - how many hours should i sleep
    - is five hours of sleep enough
    - what time should i go to bed
    - is sleep important
    - how long should a student sleep
    - is it bad to sleep late
    - do i need eight hours of sleep
    - why do we need sleep
    - is six hours enough sleep
    - what is the best time to sleep
    - is it okay to skip sleep
    - how much should a teenager sleep
    - should i go to sleep
  replies:
    - Most adults do best on seven to nine hours, and teenagers on eight to ten. Count back from when you have to be up.
    - Sleep is when your body repairs and your memory files things. Seven to nine hours suits most adults.
    - Aim for about eight hours, at roughly the same time each night. If you nod off in the day, you need more.

- id: sleep.bedSoon
  patterns:
    - i'm about to go to bed
    - i'm getting ready for bed
    - i should probably sleep soon
    - i'm in bed now
    - it's almost my bedtime
    - i'm winding down for the night
    - i'm going to have an early night
    - it's past my bedtime
    - i'll sleep in a bit
    - i'm tucked up in bed
    - i should be asleep
    - it's getting late here
    - i'm going to bed soon
    - it's really late at night here
  replies:
    - Good idea. Dim the screen and let the day be finished.
    - Then I'll keep things quiet and dull, as a public service. Sleep well when you get there.
    - Don't let me keep you. Anything undone will still be there after a good sleep.
