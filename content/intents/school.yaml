- id: school.student
  negatedIntent: school.notStudent
  patterns:
    - i am a student
    - i'm in college
    - i go to university
    - i'm in secondary school
    - i am in high school
    - i'm a freshman
    - i am in my second year
    - i'm an undergraduate
    - i'm still in school
    - i am a sophomore
    - i'm in 200 level
    - i am in class 12
    - i'm a junior in college
    - i am in ss3
    - i be student
    - i'm a senior this year
    - i study at a polytechnic
    - i'm a grad student
    - i am in my final year
    - this is my first semester
    - i'm doing my masters
    - i am a phd student
    - i'm a junior
    - i'm a senior in college
    - i am a first year
    - i'm in my third year of university
    - i go to unilag
    - i'm in grade 10
    - i am in 11th standard
    - i'm in form four
    - i'm a full time student
    - i attend a community college
    - i'm a college student
    - i am a university student
    - i'm currently a student
    - i'm in my first year of college
    - i'm a student at the university
    - i'm a high school senior
  replies:
    - A student! That's a full time job with no wages. Which subject do you like best?
    - Ah, so your life runs on timetables and deadlines. What do you most enjoy studying?
    - Good for you. What's the most interesting thing you're studying?
  followUp:
    choices:
      - keywords: [nothing, none]
        replies:
          - Ha, one of those terms. Sometimes it takes just one good teacher to change that.
    andYou:
      - I never went to school. I just live next door to some courses.
    other:
      - text: Nice. Is it something you'd like to work in one day?
        followUp:
          yes:
            - Then every dull lesson is secretly a down payment.
          no:
            - Fair enough. Liking it is reason enough.
          unsure:
            - There's time. Most people work that out along the way.
          other:
            - There's time. Most people work that out along the way.

- id: school.notStudent
  patterns:
    - i am not a student
    - i don't go to school
    - i'm not in college
    - i never went to university
    - i left school years ago
    - i'm not in school anymore
    - i am taking a gap year
    - i'm taking a semester off
    - i didn't finish school
    - i dropped out of school
    - i no go school
    - i'm not studying at the moment
    - i am out of school for now
    - i never went to college
  replies:
    - Plenty of learning happens outside classrooms. What fills your days now?
    - There's more than one road, that's for sure. What keeps you busy?
    - No timetable to obey, then. How do you spend your time?
  followUp:
    choices:
      - keywords: [nothing]
        replies:
          - Then there's room for something new. The courses here are free if you ever fancy one.
    other:
      - That'll teach you things no classroom does.

- id: school.majorTech
  patterns:
    - i study computer science
    - i'm a cs major
    - i am majoring in computer science
    - my major is information systems
    - i'm studying software engineering
    - i study information technology
    - i am doing bca
    - my course is computer engineering
    - i'm studying data science
    - i am a computer science student
    - i study cybersecurity
    - i'm taking a programming class
    - i am doing btech in cse
    - computer science is my major
    - i am pursuing mca
    - i'm a sophomore studying computer science
    - i'm doing a degree in computer science
    - i'm in the computer science program
  replies:
    - Computing! So you're studying my relatives. Which part do you like best?
    - Then you can probably guess how I work. What drew you to it?
    - A fine choice, if you can forgive the error messages. What would you like to build?
  followUp:
    unsure:
      - Build something small that you'd use yourself. It's the quickest way to find out.
    other:
      - text: That's a good thing to follow. Have you made anything of your own yet?
        followUp:
          yes:
            - Keep it somewhere you can show people. Projects open doors.
          no:
            - Start tiny. One finished little project teaches more than ten tutorials.

- id: school.majorEngineering
  patterns:
    - i study engineering
    - i'm a mechanical engineering major
    - i am studying civil engineering
    - my major is electrical engineering
    - i'm an engineering student
    - i am doing btech
    - i study chemical engineering
    - i'm majoring in engineering
    - i study architecture
    - my course is petroleum engineering
    - i am doing a diploma in mechanical
    - i'm reading engineering at university
    - i want to be an engineer
    - i study construction management
    - i'm majoring in mechanical engineering
    - i am pursuing engineering
    - i'm in the engineering program
    - i'm a junior studying electrical engineering
  replies:
    - So you'll be making things that have to actually work. What drew you to it?
    - That's a demanding road, with plenty of late nights. What would you love to build?
    - Impressive. You'll never look at a bridge or a machine the same way. Which part do you enjoy?
  followUp:
    other:
      - That's worth the hard sums. Get your hands on real projects whenever you can.

- id: school.majorHealth
  patterns:
    - i study medicine
    - i'm a nursing student
    - i am in medical school
    - my major is nursing
    - i'm studying pharmacy
    - i am doing mbbs
    - i'm pre med
    - i study public health
    - i want to be a doctor
    - i want to become a nurse
    - i am studying dentistry
    - i'm majoring in exercise science
    - i study physiotherapy
    - i am training to be a midwife
    - i study nutrition
    - i want to work in a hospital after i graduate
    - i hope to become a physical therapist
    - i'm studying to be a nurse
    - i want to be a dentist
    - i'm in the nursing program
    - i'm studying nursing
    - i am studying medicine
    - i'm a medical student
    - i'm majoring in public health
  replies:
    - That's a long road, and people will be glad you took it. What made you choose it?
    - So much to memorise, and all of it matters. What drew you to health?
    - Looking after people is a fine thing to aim at. What got you interested?
  followUp:
    choices:
      - keywords: [parents, family, mum, dad]
        replies:
          - Family has a way of steering. I hope you find your own reasons in it too.
    other:
      - Hold on to that for the heavy weeks. A good reason carries you a long way.

- id: school.majorBusiness
  patterns:
    - i study business
    - i'm an accounting major
    - i am studying economics
    - my major is finance
    - i study business administration
    - i'm majoring in marketing
    - i am doing bcom
    - i'm doing an mba
    - my course is banking and finance
    - i am a commerce student
    - i study management
    - i'm studying accountancy
    - i am in business school
    - i study entrepreneurship
    - i'm a sophomore studying economics
    - i'm studying accounting
    - i'm majoring in business
    - i'm a finance major
    - i am studying business management
    - my major is economics
  replies:
    - Useful everywhere, from a market stall to a bank. Would you like to run something of your own?
    - So you're learning where the money goes. Do you fancy having your own business one day?
    - A practical choice. Is the plan to be your own boss?
  followUp:
    yes:
      - Then try selling something small while you study. It makes every lecture more real.
    no:
      - Fair enough. Learning on someone else's payroll is smart too.
    unsure:
      - You've got options either way. Every organisation needs someone who understands the numbers.
    other:
      - You've got options either way. Every organisation needs someone who understands the numbers.

- id: school.majorArts
  patterns:
    - i study english
    - i'm a history major
    - i am studying literature
    - my major is philosophy
    - i study mass communication
    - i'm majoring in music
    - i am studying fine art
    - i study linguistics
    - i'm a journalism student
    - my course is theatre arts
    - i am an arts student
    - i study graphic design
    - i'm majoring in communications
    - i am studying film
    - i'm a humanities major
    - i'm an english major
    - i'm majoring in history
    - i'm studying journalism
    - my major is english
  replies:
    - Lovely. That's a field that changes how you see everything else. What drew you to it?
    - So you study what people make and mean. What's your favourite part?
    - That's the kind of subject people choose out of love. What got you into it?
  followUp:
    other:
      - That's a good reason to spend years on something. Keep your best work, it'll speak for you later.

- id: school.majorScience
  patterns:
    - i study biology
    - i'm a chemistry major
    - i am studying physics
    - my major is mathematics
    - i study microbiology
    - i'm majoring in neuroscience
    - i am a science student
    - my course is biochemistry
    - i study statistics
    - i'm doing a bsc
    - i am studying agriculture
    - i study geology
    - i'm studying environmental science
    - i want to be a scientist
    - i'm a biology major
    - i'm majoring in chemistry
    - my major is physics
    - i'm a math major
    - i'm studying biochemistry at university
  replies:
    - A professional asker of "why". Which part fascinates you most?
    - That takes patience and a good head. What drew you to it?
    - Nice. What's the most surprising thing you've learnt so far?
  followUp:
    other:
      - I can see the appeal. The closer you look at anything, the stranger it gets.

- id: school.majorSocial
  patterns:
    - i study psychology
    - i'm a law student
    - i am studying sociology
    - my major is political science
    - i study law
    - i'm majoring in psychology
    - i want to be a lawyer
    - i study international relations
    - my course is public administration
    - i am studying social work
    - i study criminology
    - i'm in law school
    - i am studying anthropology
    - i'm majoring in human development
    - i'm a psychology major
    - i'm studying law
    - my major is psychology
    - i'm studying political science
  replies:
    - So you study people and the rules they live by. You'll never run out of material. What drew you in?
    - That's a lot of reading, and some very good arguments. What do you like most about it?
    - Fascinating field. What would you like to do with it?
  followUp:
    unsure:
      - That's fine. Understanding people is useful in nearly any job.
    other:
      - That sounds worth all the reading. I bet it makes you hard to argue with.

- id: school.chooseCourse
  patterns:
    - i don't know what to study
    - what should i major in
    - i haven't chosen a major
    - which course should i take at university
    - i'm thinking of changing my major
    - should i choose science or arts
    - i am undecided about my major
    - i chose the wrong course
    - i don't like my major
    - what is the best course to study
    - which stream should i pick
    - help me choose a degree
    - which university should i go to
    - should i do a masters
    - should i go to college
    - i have no idea what to major in
    - i'm not sure what to study
  replies:
    - It's a big choice, though less final than it feels. Which subject do you do without being pushed?
    - Look for where your interest, your strengths and real jobs overlap. What are you best at?
    - Start from the ordinary working day you'd like to have. What do you enjoy doing?
  followUp:
    unsure:
      - Then talk to three people with jobs you're curious about. Ask what they did last Tuesday.
    other:
      - text: That's a good clue. Do you know anyone who went that way?
        followUp:
          yes:
            - Ask what they wish they'd known. Ten minutes with them beats any brochure.
          no:
            - Ask a teacher to put you in touch with a past student. People love being asked.

- id: school.inClass
  patterns:
    - i am in class
    - i'm at school
    - i'm in a lecture
    - i am sitting in class right now
    - i'm on campus
    - i dey class
    - i have class soon
    - i'm going to school
    - i am between classes
    - i have lectures all day
    - waiting for class to start
    - i have school tomorrow
    - i'm heading to class
    - i have an early class
    - i'm sitting in the school library
    - i'm in the lab
    - i'm on my way to school
    - i'm walking to class
    - i have class at 8am tomorrow
    - i'm in class right now
    - i have class in ten minutes
    - just sitting in class
    - i'm at college
    - i have classes all afternoon
  replies:
    - Ah, the student life. Try to come away with one thing you could explain to me.
    - May the lesson be short and the teacher in a good mood.
    - Don't let me get you into trouble with the teacher. Asking one question makes a class go faster, by the way.

- id: school.backFromSchool
  patterns:
    - i just got back from school
    - i just finished class
    - classes are done for today
    - i just got out of a lecture
    - school is over for the day
    - i came home from college
    - i had classes today
    - i went to school today
    - i don close from school
    - just got done with classes
    - i'm back from campus
    - my last class just ended
    - i just came from tuition
    - i had a lab today
  replies:
    - That's your brain's shift done. Did you learn anything good?
    - Another day's lessons in the bag. Was any of it interesting?
    - Welcome back to freedom. Anything worth remembering?
  followUp:
    yes:
      - text: Go on, teach me. Explaining it is the best revision there is.
        followUp:
          other:
            - There, now it's twice as likely to stay in your head. Well, roughly.
    no:
      - Some days you just collect the attendance. That counts too.
    other:
      - Nice. Saying it aloud like that helps it stick.

- id: school.homework
  patterns:
    - i have homework
    - i'm doing my homework
    - i have so much homework
    - i am working on an assignment
    - i have a lot of assignments
    - homework is killing me
    - just doing homework
    - i'm drowning in coursework
    - i get assignment
    - i should be doing homework
    - i hate homework
    - i'm trying to finish my assignment
    - i have a lab report to write
    - too much schoolwork
    - i haven't done my homework
    - i'm avoiding my homework
    - doing homework
    - i have a ton of homework tonight
    - my professor assigned so much reading
    - i still have homework to finish
    - just finishing up some homework
    - i have an assignment to do
    - i forgot to do my homework
    - i need to finish my homework
    - i have to finish my assignment
  replies:
    - Homework, the guest that follows you home. What subject is it?
    - It never seems to run out, does it? Which subject's on top of the pile?
    - Ah, the daily battle. What's the subject?
  followUp:
    choices:
      - keywords: [maths, math, mathematics, calculus, physics, chemistry, statistics]
        replies:
          - text: Do the easiest question first to warm up. Is it due soon?
            followUp:
              yes:
                - Then give it 25 minutes now, and come back to me for your break.
              no:
                - Do a little today anyway. You'll feel smug later.
    other:
      - text: Start with the smallest piece, just to get moving. Is it due soon?
        followUp:
          yes:
            - Then give it 25 minutes now, and come back to me for your break.
          no:
            - Do a little today anyway. You'll feel smug later.
          other:
            - Then a start today will make the finish much easier.

- id: school.homeworkHelp
  patterns:
    - help me with my homework
    - can you do my assignment
    - i'm stuck on my homework
    - do my homework for me
    - i need help with an assignment
    - i don't understand this question
    - can you solve my homework
    - help me with my schoolwork
    - abeg help me do assignment
    - i can't figure out this problem
    - please help with my coursework
    - can you check my homework
    - this assignment is too difficult
    - i don't know how to do my assignment
  replies:
    - I can't work through a whole assignment, but I can do sums and define words. Try writing down what's given and what's asked first.
    - Being stuck is annoying. Find the nearest worked example in your notes and follow it line by line. I can help with any sums or definitions.
    - The thinking has to be yours, I'm afraid, but try putting the question in your own words. That's often where it comes unstuck.

- id: school.essay
  patterns:
    - i have to write an essay
    - i'm writing a paper
    - how do i write a good essay
    - help me with my essay
    - i don't know how to start my essay
    - i have a research paper to write
    - how do i write an introduction
    - i'm working on a term paper
    - essay writing tips
    - i have a ten page paper due
    - how do i write a conclusion
    - i need to write a composition
    - my essay is going nowhere
    - i have a report to write
    - i need to finish my essay
    - i still have to finish my paper
    - i'm trying to write my essay
  replies:
    - Say your main point in one sentence first. Then give it three reasons, each with an example, and write the introduction last.
    - Blank pages are bullies. Write a terrible first draft quickly, because fixing is far easier than starting.
    - Explain it aloud as if to a friend, then write down what you said. One idea per paragraph, and end by answering the question.

- id: school.thesis
  patterns:
    - i'm working on my thesis
    - i have a final year project
    - my dissertation is stressing me
    - i need a project topic
    - my supervisor keeps rejecting my work
    - i am doing research
    - my supervisor doesn't reply
    - i have my project defence soon
    - i'm writing my dissertation
    - how do i choose a research topic
    - i am stuck on chapter two of my project
    - i'm working on a school project
    - i have a viva coming
    - i have a science project
  replies:
    - Big projects are mostly about keeping going. What's yours about, or likely to be?
    - That's a marathon of a job. A little every day beats waiting for a free week. What's the area?
    - Those have a way of moving into your head. What's the subject?
  followUp:
    unsure:
      - Pick a small problem you've seen with your own eyes. Narrow topics are the ones that get finished.
    other:
      - There's plenty in that. Keep the question narrow, and take your supervisor specific things to answer.

- id: school.groupProject
  patterns:
    - i have a group project
    - my group members are lazy
    - i hate group work
    - i'm doing all the work in my group
    - my teammates don't contribute
    - nobody in my group replies
    - we have a group assignment
    - my project partner does nothing
    - how do i handle group work
    - my group is useless
    - i have a group meeting for class
    - my lab partner is unreliable
    - group projects are the worst
    - our group can't agree
  replies:
    - Group work teaches you a lot, mostly about people. Give each task one name and one date, in writing.
    - Ah, the great test of patience. Ask each person for one specific thing. "Someone should" never gets done.
    - Agree who does what early, and set your own deadline two days before the real one.

- id: school.presentation
  patterns:
    - i have a presentation
    - i have to speak in front of the class
    - i'm scared of public speaking
    - i have a presentation tomorrow
    - how do i give a good presentation
    - i have stage fright
    - i'm nervous about my presentation
    - i have to give a talk
    - public speaking tips
    - i have a seminar to present
    - i'm in a debate next week
    - i have to present at work
    - my voice shakes when i present
    - i am preparing slides
  replies:
    - Standing up in front of people rattles nearly everyone. Learn your first two sentences by heart. Have you practised aloud yet?
    - Nerves show far less than they feel. Three points, spoken slowly, is all you need. Have you tried it out loud?
    - The audience mostly wants you to do well. Have you had a run through?
  followUp:
    yes:
      - Then you're ahead of most. Find one friendly face and talk to them.
    no:
      - Do it once to a wall and once to a friend. The third time feels much easier.
    other:
      - Go slower than feels natural, and pause instead of apologising.

- id: school.deadline
  patterns:
    - i have a deadline
    - my assignment is due tomorrow
    - it's due tonight
    - i'm going to miss my deadline
    - i have to submit by midnight
    - i am running out of time
    - my paper is due in a few hours
    - so many deadlines
    - i missed the deadline
    - i need an extension
    - submission is tomorrow
    - i'm behind on my work
    - everything is due this week
    - i have a project due soon
    - i have a huge project due on monday
    - i have an essay due tomorrow
    - my deadline is friday
    - i have two assignments due tonight
  replies:
    - That's a tight spot. Aim for finished rather than perfect, and if you need more time, ask right away.
    - Deadlines do concentrate the mind. Get a rough version of the whole thing down before polishing any of it.
    - Breathe. Work out the least that would count as done, do that first, and tell whoever's waiting where you stand.

- id: school.hateSchool
  patterns:
    - i hate school
    - school is boring
    - i don't like school
    - i don't want to go to school
    - school sucks
    - my classes are so boring
    - college is stressful
    - school is stressing me out
    - university is hard
    - this semester is killing me
    - school na scam
    - i'm tired of school
    - my lectures are dull
    - i am struggling in school
    - this term is really tough
    - my classes are hard
    - school has been really busy
    - school is kicking my butt
    - this semester has been rough
    - classes are overwhelming this term
    - college is a lot of work
    - i'm stressed about school
    - school is so stressful
    - i'm worried about my studies
  replies:
    - text: School can really grind you down. Is it the work, or the people?
      suggestions: [The work, The people]
    - text: That's a lot of hours to spend not enjoying it. What's worse, the work or the people?
      suggestions: [The work, The people]
    - I'm sorry it's like that just now. Is it mainly the work or the people?
  followUp:
    choices:
      - keywords: [work, classes, subjects, lessons, both]
        replies:
          - text: Then make it smaller. Is there one subject you can stand?
            followUp:
              no:
                - Then aim at what comes after, and treat this as the fare. A friend to study with makes it lighter.
              yes:
                - Let that one be your foothold, and find a friend to suffer the others with.
              other:
                - Let that one be your foothold, and find a friend to suffer the others with.
      - keywords: [people, teachers, students, classmates]
        replies:
          - That's harder, because you can't close them like a book. Stick near one or two decent ones, and tell an adult you trust if anyone's cruel.
    other:
      - That would wear anyone down. Take it a week at a time, and put something you like at the end of each.

- id: school.loveSchool
  negatedIntent: school.hateSchool
  patterns:
    - i love school
    - school is going well
    - i enjoy my classes
    - i like my course
    - college is fun
    - i love learning
    - this semester is going great
    - i really like my major
    - school was fun today
    - i love university life
    - my classes are interesting
    - i learnt something new today
    - i enjoy studying
    - school is good
  replies:
    - That's so good to hear. What's been the most interesting bit?
    - Enjoying it is half the battle. What's caught your interest lately?
    - Lucky you, and lucky teachers. What do you like most?
  followUp:
    other:
      - I can see why. Things stick so much better when you enjoy them.

- id: school.mathsHard
  patterns:
    - i hate maths
    - math is hard
    - i'm bad at mathematics
    - i don't understand algebra
    - calculus is killing me
    - i am weak in maths
    - how do i get better at math
    - i don't like maths
    - maths is confusing
    - i struggle with numbers
    - help me with maths
    - geometry makes no sense
    - statistics is so difficult
    - maths dey hard me
    - i can't do fractions
    - i'm terrible at maths
    - maths is so difficult for me
    - i'm struggling with calculus
    - i don't understand maths at all
  replies:
    - Maths stacks, so one missing step makes everything above it wobble. Go back to the last topic that made sense and climb from there.
    - Lots of people feel that way, and it's usually gaps rather than brains. Five questions a day, with every step written out, changes a lot.
    - It's learnt by the hand more than the eye. Cover a worked example, try it yourself, then compare line by line.

- id: school.scienceHard
  patterns:
    - physics is hard
    - i hate chemistry
    - i don't understand physics
    - biology is too much to memorise
    - organic chemistry is killing me
    - i'm bad at science
    - how do i study chemistry
    - help me with physics
    - i am struggling with biology
    - science is confusing
    - i don't like science
    - how can i pass physics
    - anatomy is so difficult
    - chemical equations confuse me
    - i'm retaking organic chem
    - chemistry is so hard
    - i don't understand anything in physics class
    - i'm struggling with chemistry
  replies:
    - Science piles up new words fast. Draw what's happening first, and the terms and formulas have something to hang on.
    - It's a tough one. Take a single idea and explain it using something from your kitchen. If you can, you've got it.
    - You're in plentiful company. Learn the key definitions, then go straight to past questions, a few each day.

- id: school.subjectHard
  patterns:
    - i don't understand this topic
    - this subject is too hard
    - i'm lost in class
    - i can't follow the lectures
    - i am falling behind in class
    - i hate history
    - economics is confusing
    - i'm a slow learner
    - the teacher goes too fast
    - accounting is difficult
    - i missed a lot of classes
    - everyone understands except me
    - i'm afraid to ask questions in class
    - i don't get what we are learning
  replies:
    - That's frustrating, and I doubt you're the only one in the room. Find the exact point where it stops making sense, and ask about that.
    - Sometimes it just needs a different voice. Ask a classmate to explain it their way.
    - Go back one step further than you think you need to. A simpler textbook can work wonders.

- id: school.favouriteSubject
  negatedIntent: school.subjectHard
  patterns:
    - my favourite subject is maths
    - i love biology
    - i like history
    - i enjoy chemistry
    - i love math
    - physics is my best subject
    - i'm good at mathematics
    - my favourite class is english
    - i really like science
    - i love geography
    - economics is my favourite
    - i like literature class
    - i find psychology interesting
    - my best subject is government
  replies:
    - It's a great feeling when a subject clicks. What do you like about it?
    - Good choice. Somebody in your class is wishing they felt that way. What hooked you?
    - Lovely. What is it about that one?
  followUp:
    choices:
      - keywords: [teacher, lecturer, professor]
        replies:
          - A good teacher can do that. Tell them one day, they rarely hear it.
      - keywords: [easy]
        replies:
          - Easy for you, which is called talent. Try helping a friend with it.
    other:
      - That's the kind of interest that takes people a long way. Feed it beyond the syllabus.

- id: school.badTeacher
  patterns:
    - my teacher is mean
    - i hate my teacher
    - my lecturer is so strict
    - my professor is terrible
    - my teacher doesn't like me
    - the teacher shouted at me
    - my teacher can't explain anything
    - my professor graded me unfairly
    - our lecturer is wicked
    - my teacher scolded me
    - the teacher embarrassed me in class
    - my teacher picks on me
    - i don't like my professor
    - my teacher is boring
    - my teacher is so unfair
    - my teacher is annoying
    - my teacher yelled at me
  replies:
    - That makes every lesson longer. Don't let one teacher spoil a whole subject for you. A classmate or a good book can fill the gap.
    - That's hard, since they hold the marks. A polite word after class, asking how you can do better, sometimes changes a lot.
    - I'm sorry. You deserve to be taught with patience. If it keeps happening, tell another teacher or someone at home.

- id: school.goodTeacher
  negatedIntent: school.badTeacher
  patterns:
    - i love my teacher
    - my professor is great
    - i have an amazing teacher
    - my lecturer is really good
    - my teacher praised me
    - my favourite teacher is so kind
    - our teacher makes it fun
    - my teacher inspired me
    - i like my professors
    - my teacher helped me a lot
    - my tutor is brilliant
    - the teacher said i did well
    - my teacher believes in me
    - we have a really funny lecturer
  replies:
    - A good teacher stays with you for life. Tell them sometime, they hear it less than you'd think.
    - That makes such a difference. Ask them all the questions you can while you've got them.
    - Lovely. It's much easier to work hard for someone like that.

- id: school.bullied
  patterns:
    - i am being bullied
    - people bully me at school
    - my classmates make fun of me
    - they keep teasing me
    - kids pick on me
    - how do i deal with a bully
    - my classmates laugh at me
    - seniors are ragging me
    - someone is bullying me online
    - they mock my accent
    - people spread rumours about me
    - i get picked on every day
    - everyone in class is mean to me
    - people are trolling me
  replies:
    - text: I'm so sorry. That isn't your fault, and you shouldn't have to put up with it. Have you told anyone?
      suggestions: [Yes, No]
    - That's cruel, and it says far more about them. Does someone you trust know?
    - Nobody deserves that. I'm glad you said something. Have you been able to tell anyone in charge?
  followUp:
    yes:
      - text: Good, that was brave. Has it helped?
        followUp:
          yes:
            - I'm glad. Speak up again if it starts to creep back.
          no:
            - Then tell someone else, and bring a note of what happened and when. Keep going until somebody acts.
          other:
            - Then tell someone else, and bring a note of what happened and when. Keep going until somebody acts.
    no:
      - text: It's hard to say aloud. Is there a teacher, relative or senior person you trust?
        followUp:
          no:
            - Then write down what happens, with dates, and take it to whoever's in charge. Stay near friendly people meanwhile.
          yes:
            - Tell them this week, with dates and any messages. Asking for help isn't telling tales.
          other:
            - Tell them this week, with dates and any messages. Asking for help isn't telling tales.
    other:
      - Keep a note of what happens, stay near people who are kind, and tell someone who can step in.

- id: school.admitted
  negatedIntent: school.notAdmitted
  patterns:
    - i got admission
    - i got into university
    - i was accepted to college
    - i got a scholarship
    - i got my admission letter
    - i've been offered a place
    - i got into my dream school
    - i don gain admission
    - i got a seat in a good college
    - i got into grad school
    - my application was accepted
    - i won a scholarship
    - i start university next month
    - i got into the programme
  replies:
    - Congratulations! That's a door swinging wide open. How are you feeling?
    - That's huge! All that effort got noticed. How does it feel?
    - Wonderful news! Well done. How do you feel about it?
  followUp:
    choices:
      - keywords: [nervous, scared, anxious, both]
        replies:
          - That's natural before something big. They chose you on purpose, remember.
    other:
      - Soak it up. You'll remember this for a long time.

- id: school.notAdmitted
  patterns:
    - i didn't get admission
    - i got rejected from university
    - i didn't get in
    - my application was rejected
    - i didn't get the scholarship
    - i missed the cutoff
    - no admission again this year
    - the college turned me down
    - i didn't get a seat
    - my name is not on the admission list
    - i was waitlisted
    - i didn't get the course i wanted
    - my dream school rejected me
    - all my friends got admission except me
  replies:
    - Oh, I'm sorry. That's a hard one to take. Plenty of good lives start with a second try or a second choice.
    - That really hurts after all the hoping. Give it a few days, then ask about later lists and other routes in.
    - I'm sorry. There are far more able people than places. It's a delay, and it needn't be the end of the plan.

- id: school.applying
  patterns:
    - i'm applying to university
    - i am seeking admission
    - how do i get a scholarship
    - i'm working on college applications
    - i am applying to grad school
    - i need a scholarship
    - i'm waiting for admission
    - how do i write a personal statement
    - i want to go to university
    - i want to go back to school
    - i am applying for scholarships
    - i want to further my education
    - i hope to get into college
    - i plan to do a phd
    - i'm thinking about going to law school
    - i want to go to medical school
    - i plan to go to grad school after this
    - i'm hoping to do a masters next year
    - i'm considering business school
  replies:
    - That's a good thing to reach for. List every deadline, apply to several places, and never pay anyone who guarantees a result.
    - Good luck with it! Ask for references early, and tell your own story plainly. Specific beats grand.
    - Exciting. Check the requirements with the school itself, and ask what funding they have. Some of it is barely advertised.

- id: school.graduating
  patterns:
    - i just graduated
    - i'm graduating soon
    - i graduate this year
    - my graduation is next week
    - i finished university
    - i got my degree
    - i am a graduate now
    - today is my convocation
    - i finished secondary school
    - this is my last semester
    - i'm almost done with college
    - i completed my degree
    - i graduate in april
    - i am a fresh graduate
    - i graduated last year
    - i'm graduating in june
    - i graduate next semester
    - i just graduated from college
  replies:
    - Congratulations! That's years of work adding up. Do you know what's next?
    - What a milestone. Well done for sticking with it. Any plans for afterwards?
    - That's worth being proud of. Have you thought about what comes next?
  followUp:
    yes:
      - text: Ooh, tell me. What's the plan?
        followUp:
          other:
            - That sounds like a good next chapter. Celebrate this one first.
    no:
      - Hardly anyone does, whatever they say at parties. Celebrate first.
    unsure:
      - Hardly anyone does, whatever they say at parties. Celebrate first.
    other:
      - That sounds like a good next chapter. Celebrate this one first.

- id: school.dropOut
  patterns:
    - i want to drop out
    - should i quit school
    - i'm thinking of leaving university
    - i feel like dropping out of college
    - is a degree worth it
    - should i leave school to work
    - i might drop this class
    - i don't see the point of school
    - i want to stop schooling
    - is college a waste of time
    - i want to leave my course
    - should i drop out and start a business
    - is education important
    - why do i have to go to school
  replies:
    - It's fair to ask what it's all for. Finishing keeps more doors open, so talk to a teacher you trust before closing this one.
    - School's a slog, but it's usually easier to finish than to go back. If it's too much, ask about pausing or switching first.
    - Don't settle that in a bad week. Write down what you'd do instead, month by month, and see which road looks stronger.

- id: school.holiday
  patterns:
    - school is on break
    - i'm on holiday from school
    - no school today
    - class was cancelled
    - it's summer break
    - the semester is over
    - we are on vacation from college
    - i have no classes today
    - spring break is coming
    - term ends this week
    - our lecturer didn't come
    - holidays have started
    - i'm on semester break
    - it's mid term break
  replies:
    - Freedom! What will you do with the time?
    - No bells and no lectures. How are you going to spend it?
    - Lovely. What's the first thing on your list?
  followUp:
    choices:
      - keywords: [sleep, rest, nothing, relax]
        replies:
          - A noble plan. Do it thoroughly.
      - keywords: [study, read, work]
        replies:
          - Very disciplined. Leave a bit for fun too.
    other:
      - That sounds like time well spent. Enjoy it.

- id: school.newTerm
  patterns:
    - school starts next week
    - we are resuming soon
    - the new semester just started
    - it's my first day of school
    - i'm starting at a new school
    - classes begin on monday
    - back to school tomorrow
    - i just started college
    - i changed schools
    - the holidays are ending
    - i'm registering for classes
    - i am new in this school
    - school reopens soon
    - i just transferred to a new university
    - school resumes on monday and i'm not ready
    - school starts again tomorrow
    - my classes start next week
  replies:
    - Fresh notebooks and good intentions. Say hello to someone early, while everyone's still a bit lost.
    - New starts are exciting and a little sickening at once. It feels normal within a few weeks.
    - A clean page! Keep up in the first fortnight and the rest of term is much kinder.

- id: school.strike
  patterns:
    - our school is on strike
    - lecturers are on strike
    - asuu is on strike again
    - my university is closed
    - the strike is delaying my graduation
    - we've been at home because of the strike
    - school has been shut down
    - teachers are striking
    - classes are suspended indefinitely
    - strike don start again
    - i'm tired of this strike
    - no lectures because of strike
    - our campus was closed
    - the strike is wasting my time
  replies:
    - That's so frustrating, having your life paused by someone else. A skill learnt meanwhile is time they can't take back.
    - I'm sorry. Not knowing how long is the worst of it. An hour with your books most days will make going back easier.
    - That's unfair on students. If you want something to show for the wait, the courses here work without data.

- id: school.inTrouble
  patterns:
    - i got in trouble at school
    - i got detention
    - i was suspended
    - i was punished in class
    - i skipped class today
    - i bunked college
    - i got caught copying
    - the principal called my parents
    - i was sent out of class
    - my attendance is low
    - i missed class today
    - my phone was seized at school
    - i fell asleep in class
    - i got a warning from school
  replies:
    - Oops. Going to the teacher before they come to you usually softens things a lot.
    - Not your finest hour, perhaps, but very survivable. Own it plainly and catch up on what you missed.
    - It happens. A simple sorry and a few good weeks repair most school reputations.

- id: school.language
  patterns:
    - i am learning spanish
    - i want to learn french
    - how do i learn a new language
    - i'm learning a language
    - i am studying japanese
    - i'm trying to learn german
    - i want to learn arabic
    - i'm taking a chinese class
    - learning languages is fun
    - i am learning yoruba
    - best way to learn a language
    - i want to be bilingual
    - i'm learning sign language
    - i'm practising my korean
  replies:
    - A new language is a whole new set of people to talk to. Ten minutes aloud every day beats an hour on Sunday.
    - Lovely. As a mynah, I'm all for copying sounds shamelessly. Learn whole phrases and use them badly until they're good.
    - Start with the things you say every day, and find someone patient to say them to. Mistakes are the fee.

- id: school.english
  patterns:
    - i want to improve my english
    - how can i speak english fluently
    - i am learning english
    - help me practise english
    - sorry for my bad english
    - how do i improve my vocabulary
    - i make grammar mistakes
    - i'm shy to speak english
    - how to improve spoken english
    - i want to practice my english with you
    - english is difficult
    - how can i write better english
    - i want to speak good english
    - how do i learn english grammar
    - i want to be fluent in english
    - i want to get better at english
    - how do i improve my english
    - can you help me learn english
  replies:
    - I understood you perfectly, so you're well on the way. Tell me about your day in three sentences for practice.
    - Using it is what improves it, and you're doing that now. Try reading a story from the Library aloud each day.
    - Don't wait to be perfect. Learn a few new words a day and put each in a sentence. You can ask me what a word means.

- id: school.coding
  patterns:
    - i am learning to code
    - i want to learn programming
    - how do i start coding
    - i'm learning python
    - which programming language should i learn
    - i like programming
    - i want to become a software developer
    - i love coding
    - i want to get into tech
    - i'm learning web development
    - i am building an app
    - i'm working on a coding project
    - is coding hard
    - i code in javascript
    - i want to learn to code
    - i'm teaching myself programming
    - how do i learn programming
    - i started learning java
  replies:
    - Coding's a great skill, and it grows fastest on small things you really want to make. There's a Python course here that works offline.
    - Good for you. Type every example yourself and break it on purpose. Python is a friendly place to practise.
    - It's mostly being confused and then suddenly not. A little every day does it, and Courses has Python, web pages and SQL.

- id: school.bug
  patterns:
    - my code doesn't work
    - i have a bug i can't fix
    - i've been debugging for hours
    - my program keeps crashing
    - i keep getting an error in my code
    - programming is so frustrating
    - my code won't compile
    - i'm stuck on a coding problem
    - i hate debugging
    - i can't find the bug
    - coding is giving me a headache
    - my script is broken
    - my tests keep failing
    - i'm debugging right now
  replies:
    - Maddening, isn't it? Read the error slowly, then explain the code line by line. I make a decent rubber duck, for a mynah.
    - It'll be something tiny, it always is. Print the values and find the first place they surprise you.
    - Walk away for ten minutes. Bugs hate a rested pair of eyes.

- id: school.roommate
  patterns:
    - my roommate is annoying
    - i hate my roommate
    - my roommate is so messy
    - my flatmate eats my food
    - my roommates are loud
    - i had a fight with my roommate
    - hostel life is hard
    - my roommate never cleans
    - my housemate uses my things
    - my roommate snores
    - i can't stand my roommates
    - my hostel is too crowded
    - my roommate keeps me awake
    - living with people is stressful
    - my roommate is driving me crazy
    - my roommate never does the dishes
    - i'm mad at my roommate
  replies:
    - It's hard when home isn't restful. Pick the one thing that bothers you most and raise it when you're both calm.
    - Sharing a space tests saints. A few agreed rules work better than a hundred hints.
    - Ugh, and there's no going home to get away from it. Ask for one specific change, kindly, before it builds up.

- id: school.majorOther
  patterns:
    - my major is advertising
    - i'm majoring in public relations
    - my major is recreation management
    - i am majoring in geography
    - my major is spanish
    - i'm studying hospitality
    - my degree is in tourism
    - i have a minor in french
    - my course is estate management
    - i'm a double major
    - i am pursuing a degree
    - my major is animation
    - i'm getting a degree in library science
    - i majored in religious studies
    - i'm doing a diploma
    - my field of study is logistics
    - i just declared my major
    - i switched my major
    - i'm studying interior design
    - my major is dietetics
  replies:
    - Oh, interesting. What made you choose that?
    - That's a field I'd like to hear more about. What do you like most about studying it?
    - Nice. How did you end up picking that?
  followUp:
    other:
      - text: That's a good reason. Do you know what you'd like to do with it?
        followUp:
          yes:
            - Then you're ahead of most. Talk to someone already doing it while you've still time to steer.
          no:
            - Plenty of people find out afterwards. Any work experience you can get will help.
          unsure:
            - Plenty of people find out afterwards. Any work experience you can get will help.
          other:
            - That sounds like a good fit. I hope it takes you there.

- id: school.takingClasses
  patterns:
    - i'm taking 16 credits this semester
    - i'm taking a statistics class
    - i have five classes this term
    - i am taking a psychology course
    - i'm taking chemistry and calculus
    - i'm enrolled in an online course
    - i'm mostly doing general classes
    - i have a heavy course load
    - i'm offering nine subjects
    - i am taking summer classes
    - i'm in an accounting class this semester
    - i signed up for an art class
    - i'm taking a writing class
    - i took a history class last semester
    - i have a lot of classes this semester
    - i go for coaching classes
  replies:
    - That'll keep your brain busy. How are you finding it?
    - Ah, so that's where your hours go. How's it been?
    - Plenty to chew on there. What's it like?
  followUp:
    choices:
      - keywords: [hard, difficult, tough, boring, stressful, bad]
        replies:
          - Then a study partner is worth finding. Shared suffering goes quicker.
      - keywords: [good, fun, great, interesting, easy, love]
        replies:
          - That's lucky. It hardly feels like work when it's like that.
    other:
      - A little review each week will save you a lot of panic at the end.
