- id: boredom.bored
  negatedIntent: boredom.notBored
  patterns:
    - i am bored
    - bored
    - i'm so bored
    - i'm bored out of my mind
    - i have nothing to do
    - there's nothing to do
    - i'm bored to death
    - boredom is killing me
    - i am getting bored
    - i'm bored stiff
    - i dey bored
    - i'm feeling bored
    - today is so boring
    - i'm dying of boredom
    - i'm bored at home
    - such a dull day
    - i'm twiddling my thumbs
    - i am idle
    - nothing is happening here
    - i'm super bored right now
    - i'm bored to tears
    - i've got too much time on my hands
    - i'm just staring at the ceiling
    - i am feeling bore
    - so boring here
    - i'm kind of bored
    - i'm bored and restless
    - i have nothing going on
    - i'm really really bored
    - just doing timepass
    - i'm sitting around doing nothing
    - i'm going stir crazy
    - i'm fed up of sitting at home
    - bored as hell
    - i'm bored again
    - nothing fun to do
    - this is such a boring evening
    - i'm stuck indoors with nothing to do
    - i need something to do
    - so bored
    - i'm very bored
    - feeling bored
    - i'm bored right now
    - just bored
    - i'm a little bored today
    - bored at home
    - i'm bored what should i do
    - this is mind numbing
    - time is dragging
  replies:
    - text: Then you've come to the right bird. Fancy a question or a challenge?
      suggestions: [A question, A challenge]
    - text: Let's fix that. Shall I give you something to think about or something to do?
      suggestions: [To think about, To do]
    - text: Boredom, my old rival. Pick your weapon, a question or a challenge?
      suggestions: [A question, A challenge]
    - text: We can't have that. Would you like an odd question or a small challenge?
      suggestions: [A question, A challenge]
  followUp:
    choices:
      - keywords: [question, think]
        replies:
          - text: If you could be instantly brilliant at one thing, what would you choose?
            followUp:
              unsure:
                - I'd choose whistling. It's embarrassing for a mynah not to.
              other:
                - text: Good pick. Have you ever tried it the slow way?
                  followUp:
                    yes:
                      - Then you're already partway. And you do seem to have some free time.
                    no:
                      - Well, you did say you had nothing to do.
      - keywords: [challenge, do]
        replies:
          - text: Name a food for every letter from A to J, in under a minute. How far did you get?
            followUp:
              choices:
                - keywords: [j, all, finished, done]
                  replies:
                    - Impressive! Now try it with towns, or ask me for a riddle.
              other:
                - Not bad. The letter I is where it gets people, until they remember ice cream.
    no:
      - Fair enough. Say "joke", "riddle" or "tell me a story" if you change your mind.
    yes:
      - text: Here's one, then. What's the strangest thing you believed as a child?
        followUp:
          other:
            - Children do build whole worlds out of very little. Ask me for a riddle if you want more.
    other:
      - text: Here's one, then. What's the strangest thing you believed as a child?
        followUp:
          other:
            - Children do build whole worlds out of very little. Ask me for a riddle if you want more.

- id: boredom.notBored
  patterns:
    - i am not bored
    - i'm never bored
    - i'm having fun
    - i'm enjoying myself
    - i have plenty to keep me busy
    - i'm not bored anymore
    - i am entertained
    - i'm having a good time
    - i dey enjoy
    - i'm having a great time
    - i never get bored
    - i'm amused
    - i'm enjoying life
    - i am keeping myself occupied
  replies:
    - Good! That's how I like to find you.
    - Glad to hear it. Carry on exactly as you are.
    - Excellent. I'll save my emergency riddles for another day.

- id: boredom.ideas
  repeatable: true
  patterns:
    - what should i do today
    - what can i do when i'm bored
    - give me something to do
    - suggest something fun
    - what should i do this weekend
    - any ideas for tonight
    - how do i pass the time
    - what can i do at home
    - wetin i go do now
    - fun things to do with no money
    - how do i cure boredom
    - what should i do with my day off
    - suggest an activity
    - what can i do with my friends
    - how should i spend my evening
  replies:
    - Walk somewhere nearby that you've never been, and take one good photo.
    - Message someone you haven't spoken to in a year. It's free and nearly always goes well.
    - Ask the oldest person around what they did for fun at your age. Then try it, if it's legal.
    - Try one lesson from a course you'd never normally pick. They're short, and they need no data.
    - Cook something you've never made, with only what's in the house.

- id: boredom.inClass
  patterns:
    - i'm bored in class
    - this lecture is so boring
    - i'm bored at work
    - this meeting is so dull
    - work is slow today
    - the lesson is dragging
    - there's nothing to do at work
    - this class is putting me to sleep
    - i'm stuck in a boring meeting
    - the lecturer is just reading slides
    - i'm watching the clock
    - this shift is dragging
    - this training is so boring
    - i can't wait for class to end
  replies:
    - Clocks run slower in those rooms, I'm sure of it. Try guessing what'll be said or happen next, and keep score.
    - My sympathies. Look thoughtful and plan your dinner in great detail.
    - Hang in there. Set yourself the job of finding one interesting thing before it ends.

- id: boredom.routine
  patterns:
    - my life is boring
    - every day is the same
    - nothing exciting ever happens to me
    - i'm tired of my routine
    - i need a change
    - i want some excitement
    - life feels monotonous
    - all i do is work and sleep
    - i need an adventure
    - i am a boring person
    - my life is so dull
    - i never do anything fun
    - i want something new in my life
    - same thing every day
  replies:
    - Sameness can wear you down quietly. Change one small thing this week, like a route, a meal or who you sit with.
    - Sounds like you're ready for something. Say yes to the next invitation you'd normally dodge.
    - Days blur when nothing's new. Being a beginner at something slows time right down.
