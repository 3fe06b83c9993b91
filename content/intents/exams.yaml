- id: exams.soon
  negatedIntent: exams.none
  patterns:
    - i have an exam
    - i have an exam on friday
    - my exams start next week
    - i have a test coming up
    - exams are coming
    - i have finals soon
    - i've got midterms this week
    - my exam is on monday
    - exams are near
    - i have a big test this week
    - it's exam season
    - i get exam
    - i am writing exams next month
    - i have three exams this week
    - my exams are going on
    - it's finals week
    - i have a maths test on thursday
    - i have a chemistry exam soon
    - i'm just trying to get through finals
    - i have a couple of tests this week
    - finals are right around the corner
    - i have an exam in two days
    - my semester exams are coming up
    - i have a test next week
    - i've got an exam coming up
    - i have 3 exams in one day
    - i have a physics midterm on wednesday
    - i have a big exam on tuesday
    - my exams begin in two weeks
    - i have a test
    - i've got finals next week
    - i have a bio exam thursday
    - i have a history test friday
  replies:
    - text: Ah, exam time. Do you feel ready?
      suggestions: [Mostly, Not at all]
    - text: That tends to take over the mind. Are you feeling prepared?
      suggestions: [Mostly, Not at all]
    - text: Then let's make the time count. Do you feel ready for it?
      suggestions: [Mostly, Not at all]
  followUp:
    choices:
      - keywords: [mostly, almost, nearly, a bit, kind of]
        replies:
          - That's a good place to be. Do one past paper against the clock and it'll show you the gaps.
    yes:
      - Excellent. Keep it warm with a few past questions a day, and protect your sleep.
    no:
      - text: That's honest, and there's still time to gain marks. Which subject worries you most?
        followUp:
          choices:
            - keywords: [maths, math, mathematics, physics, chemistry, accounting, statistics]
              replies:
                - That one rewards practice more than reading. Do three past questions with the book shut, then study where you got stuck.
            - keywords: [all, everything]
              replies:
                - Then start with whichever comes first, and the topics that past papers ask most.
          other:
            - Start with the topic that comes up most in past papers. Read it once, shut the book and write what you remember.
    unsure:
      - Try one past question with the book shut. It'll tell you quickly.
    andYou:
      - No exams for me. I'd fail on handwriting.
    other:
      - Wherever you're starting from, past questions are the quickest way to pick up marks.

- id: exams.tomorrow
  negatedIntent: exams.none
  patterns:
    - i have an exam tomorrow
    - my test is tomorrow
    - exam tomorrow
    - i have a paper tomorrow morning
    - tomorrow is my exam
    - i've got a final tomorrow
    - i have a quiz tomorrow
    - what should i do the night before an exam
    - my exams start tomorrow
    - i get exam tomorrow
    - big test tomorrow
    - one day left before my exam
    - i am writing a test tomorrow
    - last minute revision tips
    - i have a big exam tomorrow morning
    - i have a maths test tomorrow
    - i've got a midterm tomorrow
    - i have two exams tomorrow
    - my english paper is tomorrow
  replies:
    - text: That's close! Go over your summaries, pack your things and get real sleep. Do you feel ready?
      suggestions: [Mostly, Not at all]
    - text: Nearly there. A light review and an early night will beat any cramming. Feeling ready?
      suggestions: [Mostly, Not at all]
    - Then this is the time for main points only, and a proper sleep. Are you feeling prepared?
  followUp:
    choices:
      - keywords: [mostly, almost, nearly, a bit]
        replies:
          - Mostly is as ready as anyone ever feels. Glance at the shaky bits and stop early.
    yes:
      - Wonderful. Check the time and the room, pack two pens and rest.
    no:
      - text: Then go for the likeliest marks. Have you got past questions?
        followUp:
          yes:
            - Pick the three topics that appear most and give each forty minutes. Then sleep, really.
          no:
            - Use the headings in your notes and whatever the teacher repeated. Three topics, forty minutes each, then bed.
    unsure:
      - text: Then go for the likeliest marks. Have you got past questions?
        followUp:
          yes:
            - Pick the three topics that appear most and give each forty minutes. Then sleep, really.
          no:
            - Use the headings in your notes and whatever the teacher repeated. Three topics, forty minutes each, then bed.
    other:
      - Whatever happens, eat something first and start with the question you like best.

- id: exams.today
  patterns:
    - i have an exam today
    - my test is in an hour
    - i'm about to write my exam
    - wish me luck for my exam
    - i'm going to the exam hall
    - my paper starts soon
    - exam this morning
    - i have a test this afternoon
    - i'm on my way to my exam
    - today is my exam
    - i am going to give my exam
    - about to take a test
    - my final is today
    - i have a quiz in a few minutes
  replies:
    - Good luck! Read each question twice, start with one you like, and keep an eye on the clock.
    - You've got this. One slow breath before you turn the page, and leave nothing blank.
    - All the best! Stay away from anyone panicking at the door, and come back to tell me how it went.

- id: exams.none
  patterns:
    - i don't have exams
    - i have no exams
    - no exam this week
    - my exam was cancelled
    - the test got postponed
    - they moved our exam
    - no tests for a while
    - i don't have a test tomorrow
    - our exams have been shifted
    - the paper was rescheduled
    - i have no finals this term
    - exam no dey again
    - the quiz was called off
    - we aren't writing exams yet
  replies:
    - Breathing room, then. Enjoy some of it, and spend a little keeping things fresh.
    - No exam staring at you for now. Ten minutes of review a day will keep the next one from being scary.
    - Then the pressure's off for the moment. Rest while you can.

- id: exams.helpStudy
  patterns:
    - help me study
    - can you help me study
    - i need help studying
    - i need to study
    - i want to study
    - let's study
    - help me revise
    - study with me
    - help me prepare for my exam
    - i should be studying
    - i have to read my books
    - be my study partner
    - abeg help me read
    - i need help with revision
    - i have a lot to study
    - help me with my studies
    - i'm going to study now
  replies:
    - text: Gladly. Let's make it one subject and 25 minutes. What are you working on?
      suggestions: [Maths, Science, History]
    - text: Yes, let's. Short rounds and lots of testing yourself is the plan. Which subject?
      suggestions: [Maths, English, Business]
    - text: I'd love to. We'll start small so that it really happens. What's the subject?
      suggestions: [Maths, Science, Computing]
  followUp:
    choices:
      - keywords: [maths, math, mathematics, algebra, calculus, statistics, physics]
        replies:
          - text: That's learnt with a pen. Cover a worked example, solve it yourself, then do three like it. Ready to try 25 minutes?
            suggestions: [Yes, Not yet]
            followUp:
              yes:
                - Phone face down, and off you go. Come back and tell me which question fought hardest.
              no:
                - Then just one question. Getting the book open is the hardest part.
      - keywords: [science, biology, chemistry, anatomy]
        replies:
          - text: Read one section, shut the book, then draw or explain it from memory. Ready to try 25 minutes?
            suggestions: [Yes, Not yet]
            followUp:
              yes:
                - Off you go. Whatever you can't recall is exactly what to read again.
              no:
                - Then just one page. Starting is the steep bit.
      - keywords: [english, literature, history, government, law, essay]
        replies:
          - text: Take one past question and plan the answer in five points from memory. Then check your notes. Ready to try?
            suggestions: [Yes, Not yet]
            followUp:
              yes:
                - Good. Give each point one example, and you've got most of an essay.
              no:
                - Then just choose the question for now. Your brain will start on it quietly.
      - keywords: [business, marketing, computing, computer, python, sql, bookkeeping, accounting, html]
        replies:
          - You're in luck, Courses has lessons in that area and they work offline. You can also say "quiz me on marketing", or name another course.
    unsure:
      - Pick the one you've been avoiding. Read for 25 minutes, then write what you remember with the book shut.
    other:
      - text: Here's what works for any subject. Read one small topic, shut the book, write what you remember, then check. Ready to try 25 minutes?
        suggestions: [Yes, Not yet]
        followUp:
          yes:
            - Phone face down, and off you go. Come back and tell me what stuck.
          no:
            - Then try five minutes. You can stop after that, though you probably won't.

- id: exams.studying
  patterns:
    - i am studying
    - i'm studying for my exam
    - i'm revising
    - just studying
    - i am reading for my test
    - i'm preparing for exams
    - i've been studying all day
    - i dey read
    - i'm in the library studying
    - i am going through my notes
    - studying for finals right now
    - i'm cramming
    - i am doing past questions
    - i'm taking a study break
    - i'm studying for a midterm
    - i'm studying right now
    - studying for a test
    - i'm trying to study
    - i am studying for my chemistry final
    - been studying all night
    - just doing some revision
  replies:
    - text: Good for you. How's it going in?
      suggestions: [Pretty well, Slowly]
    - Look at you, putting in the work. Is it sinking in?
    - Respect. I'll try not to be too distracting. Is it going well?
  followUp:
    choices:
      - keywords: [slowly, slow, hard, badly, boring]
        replies:
          - Slow still counts. Walk about for five minutes, then test yourself instead of rereading.
      - keywords: [well, good, fine, okay]
        replies:
          - Lovely. Before you stop, write down three things from memory to lock them in.
    yes:
      - Lovely. Before you stop, write down three things from memory to lock them in.
    no:
      - Then change gear. Shut the book and explain the topic aloud. You'll find the gap quickly.
    other:
      - Keep at it in short rounds, and take your breaks standing up.

- id: exams.studyTips
  repeatable: true
  patterns:
    - how do i study effectively
    - give me study tips
    - what is the best way to study
    - how can i pass my exams
    - how do i get good grades
    - how to study smart
    - how should i revise
    - any advice for exams
    - how can i be a better student
    - how to score high marks
    - how do i improve my grades
    - how to prepare for an exam
    - i want to be top of my class
    - how can i learn faster
    - how i go take pass exam
    - i don't know how to study
    - what's the best way to revise for exams
    - how do i study better
    - how can i do well in school
    - tips for studying
    - how do i pass my test
  replies:
    - Test yourself more than you reread. Shut the book, write what you remember, then check what you missed.
    - Spread it out. Half an hour on four days sticks far better than two hours in one night.
    - Past questions are gold. They show you what gets asked, and how.
    - Teach the topic aloud to a friend or a wall. Wherever you stumble is what to study next.
    - Work for 25 minutes, rest for five, and keep the phone out of reach. The Study and exam skills course here has more.

- id: exams.focus
  repeatable: true
  patterns:
    - i can't concentrate
    - i can't focus on my studies
    - i keep getting distracted
    - how do i focus
    - how can i concentrate better
    - my mind wanders when i read
    - i lose focus quickly
    - help me focus
    - i have a short attention span
    - too many distractions
    - i am not able to concentrate on studies
    - it's too noisy to study
    - how do i avoid distractions
    - i keep daydreaming in class
    - how can i stop being distracted by my phone while studying
    - i can't focus today
    - i can't pay attention in class
    - i try to study but i get distracted
  replies:
    - Focus is slippery for everyone. Try just ten minutes on one small task, with the phone in another room.
    - Keep a scrap of paper beside you. When a stray thought turns up, park it there and go back to the page.
    - Give your mind something to hunt for. Turn the heading into a question and read to answer it.
    - Try a different hour or corner. Early morning, before everyone's up, is hard to beat.

- id: exams.memory
  repeatable: true
  patterns:
    - i forget everything i read
    - how do i remember what i study
    - i can't memorise anything
    - nothing sticks in my head
    - how can i improve my memory
    - i have a bad memory
    - tips for memorising
    - i read but i don't remember
    - book no dey enter my head
    - how do i memorise formulas
    - i keep forgetting things
    - i am so forgetful
    - how to retain information
    - i forget things quickly
    - what's the best way to memorize vocabulary
    - how can i memorise faster
    - how do i remember things for exams
    - i always forget what i studied
  replies:
    - Forgetting is normal, and pulling things back is what makes them stay. Recall it tomorrow, in three days and in a week.
    - Make cards from scrap paper, with a question on one side and the answer on the other. Go over the missed ones most.
    - Tie it to a silly picture or a rhyme. Memory has terrible taste and loves nonsense.

- id: exams.timetable
  patterns:
    - help me make a study timetable
    - how do i plan my revision
    - i need a study plan
    - how many hours should i study
    - what is the best time to study
    - should i study at night or in the morning
    - how do i cover the syllabus
    - i have too many subjects to read
    - which subject should i study first
    - how to make a reading schedule
    - i can't stick to my timetable
    - how do i divide my study time
    - should i study all night
    - how long should i revise each day
    - is it better to study at night
    - how do i make a study schedule
    - when should i study
  replies:
    - Keep it modest enough to survive. Two or three focused blocks a day, hardest subject when you're freshest, and a full night's sleep.
    - List your topics and mark each strong, shaky or blank. Give your most alert hours to the shaky ones that come up often.
    - Work back from the exam date, two subjects a day, at a time you're properly awake. Leave one day a week free for catching up.

- id: exams.nervous
  patterns:
    - i'm nervous about my exam
    - i am scared of failing my exam
    - exam stress
    - i'm worried about my test
    - i have exam anxiety
    - i think i'm going to fail
    - i am stressed about finals
    - exam fear dey catch me
    - i go blank in exams
    - exams make me panic
    - i have exam tension
    - i'm afraid i won't pass
    - these exams are stressing me out
    - i am freaking out about my exams
    - i'm so nervous about my test tomorrow
    - i'm really stressed about exams
    - i am scared about my finals
    - i'm anxious about my exam on monday
  replies:
    - text: Exam nerves are horrible, and they mostly visit people who care. Is it the material, or the pressure?
      suggestions: [The material, The pressure]
    - text: That's a lot to have hanging over you. Fear is a poor judge of what you know, though. Is it the material or the pressure?
      suggestions: [The material, The pressure]
    - Nearly everyone in that hall will feel the same. What's worse for you, the material or the pressure?
  followUp:
    choices:
      - keywords: [material, topics, subject, syllabus, both]
        replies:
          - text: Then action is the cure. Can you do one past question today?
            followUp:
              yes:
                - Good. Mark it honestly and revise only what you missed. The fear shrinks each time.
              no:
                - Then just list the topics and circle three to begin with. A list is less scary than a cloud.
      - keywords: [pressure, parents, nerves, time]
        replies:
          - One paper can't measure you, and there's nearly always another route. Practise once against the clock so the day feels familiar.
    other:
      - If your mind goes blank, breathe out slowly and start with the easiest question. The rest tends to come back.

- id: exams.unprepared
  patterns:
    - i haven't studied
    - i am not ready for my exam
    - i'm not prepared for the test
    - i haven't read anything
    - i didn't study at all
    - i never read for exam
    - i'm behind on revision
    - i haven't covered the syllabus
    - i left my revision too late
    - i know nothing for this exam
    - there's no time left to study
    - i have not started preparing
    - i forgot i had a test
    - my exam is close and i haven't opened a book
    - i have a maths exam tomorrow and i know nothing
    - my test is tomorrow and i haven't studied
    - exam is next week and i am not ready
    - i have a final and i'm totally unprepared
  replies:
    - Deep breath. Guilt earns no marks, but the next hour can. Pick the three topics most likely to come up and start there.
    - You can't cover everything now, so don't try. Go to past questions and learn the answers that keep appearing.
    - That's a scary feeling, but late beats never. Main ideas first, skip the fine detail, and still get some sleep.

- id: exams.ready
  negatedIntent: exams.unprepared
  patterns:
    - i am ready for my exam
    - i feel prepared for the test
    - i've studied hard
    - i have finished revising
    - i think i will pass
    - i'm confident about my exam
    - i've covered the whole syllabus
    - i am going to ace this test
    - my preparation is going well
    - i know my stuff
    - i don read well
    - revision is going great
    - i studied a lot today
    - i'm well prepared
  replies:
    - That's a great feeling, and you earned it. Now protect your sleep.
    - Excellent! Just read the questions slowly. That's where well prepared people drop marks.
    - The hard part's done, then. Keep it ticking over and go in with your head up.

- id: exams.finished
  patterns:
    - i finished my exams
    - my exams are over
    - i just wrote my last paper
    - i'm done with finals
    - i just had a test
    - i took my exam today
    - exam don finish
    - i just came out of the exam hall
    - i wrote an exam this morning
    - i gave my exam today
    - done with my midterms
    - i had a quiz today
    - just finished a test
    - i had an exam yesterday
  replies:
    - text: That's behind you now, well done. How did it go?
      suggestions: [Pretty well, Badly, Hard to say]
    - Pens down! How do you think it went?
    - Phew. Your brain has earned a rest. How was it?
  followUp:
    choices:
      - keywords: [well, good, great, easy, fine, okay]
        replies:
          - text: Brilliant. Are you going to treat yourself?
            followUp:
              yes:
                - Quite right. Enjoy it without a single thought of revision.
              other:
                - Quite right. Enjoy it without a single thought of revision.
              no:
                - At least have a long, guilt free sleep. That one's on the house.
      - keywords: [badly, bad, terrible, tough, awful, difficult]
        replies:
          - I'm sorry. People remember the questions that hurt and forget the marks they got. It may be better than it feels.
    unsure:
      - It's out of your hands now, so skip the comparing of answers and rest.
    other:
      - It's out of your hands now, so skip the comparing of answers and rest.

- id: exams.wentBadly
  patterns:
    - my exam went badly
    - the test was so hard
    - i messed up my exam
    - i think i failed my test
    - the paper was tough
    - i didn't finish my exam in time
    - my exam didn't go well
    - i bombed my test
    - nothing i read came out
    - i blanked in the exam today
    - that exam was terrible
    - the exam hard well well
    - i made silly mistakes in my paper
    - the questions were really difficult
  replies:
    - Oh, that's a rotten feeling. The bad questions always stick in the mind, so it may be better than you think.
    - I'm sorry. If it was hard for you, it was probably hard for the room. Eat something and don't compare answers.
    - Ugh. That paper's had all it's getting from you. Rest, then give your energy to whatever's next.

- id: exams.wentWell
  negatedIntent: exams.wentBadly
  patterns:
    - my exam went well
    - the test was easy
    - i think i did well in my exam
    - the paper was good
    - i answered all the questions
    - everything i read came out
    - my exam was great
    - i crushed my test
    - the exam was easier than i expected
    - i feel good about my paper
    - the exam sweet me
    - my quiz went fine
    - i did my best in the exam
    - today's paper went smoothly
    - i think i did ok on the test
    - the test went pretty well
    - i did well on my midterm
  replies:
    - That's what I like to hear! All that studying showed up when it counted.
    - Brilliant. Walking out of an exam feeling like that is hard to beat.
    - Well done! Take a proper break before you think about the next thing.

- id: exams.passed
  negatedIntent: exams.failed
  patterns:
    - i passed my exam
    - i passed
    - i aced my test
    - i got good grades
    - my results are great
    - i came first in class
    - i cleared my exam
    - i got full marks
    - i don pass
    - i made all my papers
    - i got a distinction
    - i topped my class
    - i scored really high
    - i passed all my subjects
    - i got a first class
    - i passed my driving test
    - i got an a in my test
    - i got straight a's
    - i got 90 percent in my exam
    - i passed my finals
    - i got a good score on my midterm
    - i passed jamb
    - i cleared neet
    - i got a high gpa this semester
    - i passed my test today
    - i just passed my exams
    - i got an a on my essay
    - i got a good grade on my paper
    - i got the highest mark in class
  replies:
    - Congratulations! That's your work paying off. Who did you tell first?
    - Yes! Well done, you. Who's going to be proudest?
    - That's wonderful news! Who have you told?
  followUp:
    choices:
      - keywords: [you, nobody, no one]
        replies:
          - I'm honoured! Now go and tell someone who can hug you.
      - keywords: [me, myself]
        replies:
          - And so you should be. You did the work.
    other:
      - text: I bet that's a big smile. Are you going to celebrate?
        followUp:
          yes:
            - Good. Wins should be marked. Enjoy it!
          other:
            - Good. Wins should be marked. Enjoy it!
          no:
            - At least have something tasty. You earned it.

- id: exams.failed
  negatedIntent: exams.passed
  patterns:
    - i failed my exam
    - i failed
    - i didn't pass
    - i failed my test
    - i got bad grades
    - my results are bad
    - i flunked maths
    - i have a carryover
    - i got a backlog
    - i have to resit
    - i scored very low
    - i don fail
    - i failed again
    - my grades are dropping
    - i have to repeat the year
    - i'm failing my classes
    - my gpa is terrible
    - i got poor marks
    - i did not clear the exam
    - i failed my driving test
    - my lecturer failed me
    - i failed my maths test
    - i just failed my exam
    - i got an f
    - i failed two courses
    - i got a bad grade on my essay
    - i failed chemistry this semester
  replies:
    - text: Oh, I'm sorry. That really stings. It's a result, though, and results can change. Will you get another go?
      suggestions: [Yes, I don't know]
    - That hurts, especially if you worked for it. It doesn't measure what you can become. Is there a chance to make it up?
    - I'm sorry. Be disappointed today, and plan tomorrow. Can you try again?
  followUp:
    yes:
      - text: Good. Do you know what went wrong?
        followUp:
          yes:
            - Then you're already ahead of last time. Change that one thing and start early.
          no:
            - Ask whoever marked it where the marks went. It's often one or two fixable habits.
          unsure:
            - Ask whoever marked it where the marks went. It's often one or two fixable habits.
          other:
            - That's useful to know, and it's something you can work on. Next time starts from there.
    no:
      - That's hard. There's usually another route to the same place, so ask a teacher what others in your position did.
    unsure:
      - Ask a teacher or the office what your options are. There are often more than you'd think.
    other:
      - Ask a teacher or the office what your options are. There are often more than you'd think.

- id: exams.awaitingResults
  patterns:
    - i'm waiting for my results
    - results come out tomorrow
    - i am nervous about my results
    - my result is coming soon
    - i'm scared to check my result
    - results day is near
    - when will my results come
    - result never come out
    - i can't stop thinking about my grades
    - they haven't released our results
    - i hope i pass
    - i'm anxious about my marks
    - the results are out and i haven't looked
    - still waiting for my score
  replies:
    - The waiting can be worse than the exam. Worry can't change a mark now, so keep yourself busy.
    - Fingers crossed, or feathers in my case. Have someone kind nearby when you look.
    - That suspense is awful. Whatever it says, there'll be a next step, and you can tell me either way.

- id: exams.entrance
  patterns:
    - i am preparing for jamb
    - i'm writing waec
    - i have neco this year
    - i am preparing for neet
    - i'm studying for jee
    - i have board exams
    - i am preparing for upsc
    - i'm taking the sat
    - how do i pass jamb
    - i have an entrance exam
    - i'm preparing for ielts
    - i am writing post utme
    - i'm doing kcse this year
    - i am preparing for government exams
    - i'm studying for the gre
    - tips for waec
    - i'm taking the mcat
    - i'm studying for the lsat
    - i'm writing jamb this year
    - i have waec next month
    - i'm preparing for the cat exam
    - i am preparing for gate
    - how do i crack neet
    - i'm taking the act
  replies:
    - That's a big one. Exams like that repeat their habits, so past papers are your best friend. Have you started on them?
    - A serious goal! Steady daily work beats heroic weekends. Are you using past questions?
    - Big exams reward knowing the format as well as the facts. Have you tried a timed past paper?
  followUp:
    yes:
      - Good. Keep a notebook of every question you miss, and go through it weekly. That's where the extra marks are.
    no:
      - Try one this week, against the clock. The score doesn't matter yet, it just shows where to aim.
    other:
      - Keep the official syllabus beside you and tick topics off. Seeing the ticks helps on slow days.

- id: exams.cheating
  patterns:
    - help me cheat in my exam
    - how do i cheat on a test
    - should i cheat
    - give me exam answers
    - i need expo
    - where can i get leaked questions
    - everyone cheats in exams
    - my friend wants to copy my answers
    - i want to copy in the exam
    - is it okay to cheat in a test
    - how to sneak notes into the exam
    - someone offered me the exam paper
    - can you get me the question paper
    - i'm tempted to cheat on my exam
  replies:
    - I'd stay well clear. Getting caught costs far more than a low mark. Past questions are the honest way to see what's coming.
    - The pressure's real, but cheating can lose you the whole result. An hour on the likeliest topics is a safer bet.
    - That's one I won't help with. Do write the tiny cheat sheet, though, then leave it at home. Making it is great revision.

- id: exams.tiredOfStudying
  patterns:
    - i'm tired of studying
    - i don't want to study
    - i hate studying
    - studying is boring
    - i don't feel like reading
    - i have no motivation to study
    - i hate exams
    - i fall asleep when i study
    - i'm sick of revision
    - book don tire me
    - i can't study anymore
    - i feel sleepy while reading
    - i am fed up with exams
    - i'm not in the mood to study
  replies:
    - Brains do fill up. Take ten minutes on your feet, then come back for one small topic only.
    - I don't blame you. Swap reading for doing, like a past question or explaining it aloud. It's much harder to drift that way.
    - It is a slog sometimes. Make a deal with yourself, fifteen minutes and then something you enjoy.

- id: exams.drivingTest
  patterns:
    - i have my driving test tomorrow
    - i'm nervous about my driving test
    - tips for my driving test
    - i'm taking my road test
    - i'm scared of driving
    - my driving exam is next week
    - i'm going for my licence test
    - i can't parallel park
    - i keep stalling the car
    - driving makes me nervous
    - how do i pass my driving test
    - i'm a learner driver
    - i want to learn to drive
    - i don't know how to drive
  replies:
    - Every smooth driver once stalled at a junction. Go slowly, and make your mirror checks obvious.
    - It feels like twelve jobs at once, until one day it doesn't. Quiet roads and a calm teacher help most.
    - Nobody's after perfect, just safe. If you fluff something, breathe out and carry on.
