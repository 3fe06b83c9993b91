- id: teaching.teacher
  patterns:
    - i am a teacher
    - i teach primary school
    - i'm a lecturer
    - i teach maths
    - i work as a tutor
    - i teach english at a secondary school
    - i be teacher
    - i'm a professor
    - i teach kids
    - i work in a school
    - i am a head teacher
    - teaching is my job
    - i take tuitions
    - i'm a nursery teacher
    - i teach science
    - i'm a high school teacher
    - i am a primary school teacher
    - i work as a teacher
    - i've been teaching for ten years
    - i teach class 5
    - i teach third grade
    - i teach a class of teenagers
  replies:
    - A teacher! So you do five jobs and get paid for one. What age do you teach?
    - That's work people remember for life. How old are your students?
    - Respect. Explaining things all day takes real stamina. Who do you teach?
  followUp:
    other:
      - text: They must keep you on your toes. Do you enjoy it?
        followUp:
          yes:
            - It shows, I bet. Students can always tell.
          no:
            - That's honest. It asks a great deal and doesn't always give much back.
          other:
            - It's that kind of job. One good lesson can rescue a whole week.

- id: teaching.becomeTeacher
  patterns:
    - i want to be a teacher
    - i'm studying education
    - i am training to teach
    - i'm on teaching practice
    - my major is elementary education
    - i am a student teacher
    - tomorrow is my first day teaching
    - i'm a new teacher
    - how do i become a good teacher
    - i am doing b ed
    - advice for a first year teacher
    - i'm nervous about teaching my first class
    - what makes a good teacher
    - i'd like to teach one day
    - i want to teach high school history
    - i want to become a teacher
    - i'm studying to be a teacher
  replies:
    - The world needs good ones. Learn names fast, keep rules few, and always plan one activity more than you need.
    - It's a fine thing to be. Watch an experienced teacher whenever you can, and steal shamelessly.
    - Be clear, be fair and mean what you say. Students forgive nearly everything else.

- id: teaching.noisyClass
  patterns:
    - my students are noisy
    - my class won't listen
    - how do i control my class
    - my pupils misbehave
    - my students are so stubborn
    - classroom management tips
    - a student was rude to me
    - the kids in my class keep talking
    - how do i discipline students
    - my students don't respect me
    - my class is out of control
    - one student keeps disrupting my lesson
    - my students drove me mad today
    - how do i keep a class quiet
    - my students won't keep quiet
    - my students don't listen to me
    - my pupils make too much noise
    - my students are driving me crazy
  replies:
    - text: That's draining. Dropping your voice often works better than raising it. Is it the whole class or a few?
      suggestions: [The whole class, Just a few]
    - text: Some classes would test a saint. Is it everyone, or just a few?
      suggestions: [Everyone, Just a few]
    - That takes it out of you. Is it a few ringleaders or the whole room?
  followUp:
    choices:
      - keywords: [whole, everyone, all, most]
        replies:
          - text: Then build one routine. Have a task on the board as they come in, and one signal for silence. Could you try that next lesson?
            followUp:
              yes:
                - Give it two weeks, and praise the first ones who follow it. The rest tend to drift after them.
              no:
                - Then start with just the signal, and wait for quiet every time. It's slow at first and quick later.
      - keywords: [few, one, two, some, ringleaders]
        replies:
          - Talk to them alone, away from their audience. Giving them a job often works surprisingly well.
    other:
      - Keep the rules few and follow through calmly every time. Being predictable does most of the work.

- id: teaching.marking
  patterns:
    - i have so much marking to do
    - i'm grading papers
    - i am marking scripts
    - marking takes forever
    - i have a pile of books to mark
    - how can i mark faster
    - i'm correcting exam papers
    - i hate grading
    - i have to write report cards
    - i'm checking answer sheets
    - i have a hundred essays to grade
    - i am compiling results
    - i'm behind on my marking
    - i spent all weekend marking
  replies:
    - The pile that grows when you look away. Do it in batches of ten, with a stretch between.
    - My sympathies to you and your red pen. Going through one question across every script is quicker, and fairer too.
    - Note the common mistakes once and teach them to the whole class. It saves writing the same comment forty times.

- id: teaching.lessonPlan
  patterns:
    - help me plan a lesson
    - i need to write lesson notes
    - how do i make a lesson plan
    - i'm preparing for my class tomorrow
    - i am writing my scheme of work
    - what should i teach tomorrow
    - lesson planning takes so long
    - how do i structure a lesson
    - i have to prepare a lecture
    - how should i introduce a new topic
    - i'm planning lessons
    - i need a lesson idea
    - how do i start a lesson
    - i haven't prepared my lesson
  replies:
    - Start from the end, with one thing they should be able to do by the bell. What's the topic?
    - A good shape is a question to hook them, then you show, you do one together, and they try alone. What's the topic?
    - One clear goal and one example from their own lives will carry most lessons. What are you teaching?
  followUp:
    other:
      - text: Open with something they've seen at home or in the market, and close with one question everyone answers on paper. Is it a big class?
        followUp:
          yes:
            - Then use pairs. Everyone gets to talk and nobody has to move a desk.
          no:
            - Lovely. You'll have time to hear each of them try it.

- id: teaching.engage
  repeatable: true
  patterns:
    - how do i make my lessons interesting
    - my students are bored
    - how can i motivate my students
    - my pupils don't participate
    - give me a classroom activity
    - my students don't do their homework
    - how do i engage my class
    - my students aren't interested
    - teaching tips
    - i need a game for my class
    - how to make learning fun
    - my students sleep in class
    - nobody answers my questions in class
    - ideas for teaching
  replies:
    - Put a worked answer on the board with a mistake in it, and let them catch you out. They love that.
    - Ask a question, give them a minute in pairs, then pick anyone. Shy ones speak more once they've rehearsed.
    - Split the room into two teams and let them write the quiz questions for each other.
    - Start with a puzzle from real life, like a market price or a football table, and let the topic be how they solve it.

- id: teaching.strugglingStudents
  patterns:
    - my students are failing
    - one of my students is struggling
    - my pupils don't understand
    - how do i help a weak student
    - some of my students can't read
    - my class did badly in the test
    - i'm worried about a student
    - how do i teach slow learners
    - my students forget everything
    - i explained it and they still don't get it
    - my students are at different levels
    - i feel like a bad teacher
    - a pupil of mine is falling behind
    - my students scored low
  replies:
    - That you're bothered says a lot for you. Ask one of them to think aloud through a question, and you'll hear where it breaks.
    - That's disheartening. The gap is often a step or two earlier than the topic, so try a quick check of the basics.
    - A quiet word can reveal a lot, since the trouble isn't always schoolwork. Then give them one small thing they can succeed at.

- id: teaching.fewResources
  patterns:
    - my class is too large
    - i teach sixty students in one room
    - we have no textbooks
    - my school has no teaching materials
    - how do i teach a big class
    - our classroom is overcrowded
    - we don't have a lab
    - i have to buy chalk myself
    - how can i teach without resources
    - there aren't enough desks
    - my school has no computers
    - i have too many pupils
    - i need cheap teaching aids
    - my students have no books
  replies:
    - That's doing a hard job the hard way. Small groups with a leader each make one book, and one teacher, go further.
    - You shouldn't have to manage like that. Bottle tops, cartons and the students themselves make surprisingly good teaching aids.
    - That takes real invention. Have everyone show answers on fingers or scrap paper, and you can check the whole room at a glance.

- id: teaching.proudOfStudents
  patterns:
    - my students passed
    - my class did really well
    - i love my students
    - i love teaching
    - my lesson went great
    - a student thanked me today
    - my pupils finally understood
    - i'm proud of my students
    - my student won a prize
    - i had a great class today
    - an old student came to visit me
    - my students made me laugh
    - teaching is so rewarding
    - my weakest student improved
  replies:
    - That's what makes all the marking worth it. Take some of the credit, it's yours.
    - Lovely! Save that feeling for the next hard week.
    - They're lucky to have a teacher who cares this much.

- id: teaching.tiredTeacher
  patterns:
    - teaching is exhausting
    - i'm tired of teaching
    - i want to quit teaching
    - teachers are underpaid
    - nobody appreciates teachers
    - i taught all day
    - i lost my voice from teaching
    - teaching is stressful
    - i have too many periods to teach
    - a parent complained about me
    - parents blame me for everything
    - being a teacher is hard
    - i'm a burnt out teacher
    - dealing with pupils' parents is tiring
  replies:
    - Teaching takes more than most people ever see. Leave one evening this week completely free of school.
    - It's a lot to give, often for little thanks. Somebody in that room will remember you in thirty years, though.
    - That's wearing. A good grumble with a colleague who understands is cheap medicine.

- id: teaching.setTest
  patterns:
    - i need to set a test for my students
    - how do i write good exam questions
    - i'm setting exam questions
    - how do i assess my pupils
    - tips for multiple choice questions
    - i have to prepare a question paper
    - i want to test my class
    - how many questions should i set
    - i am giving my students a test
    - how do i check that my class understood
    - i need to set homework for my class
    - how to write a fair test
    - i'm preparing a mock exam for my students
    - how hard should my test be
  replies:
    - Start with a couple of easy questions, then build up. The CBT Builder here can time a multiple choice test and mark it for you.
    - Ask about what you most want them to remember next year. Their own common mistakes make the best wrong options.
    - Keep each question to one idea, and try the paper yourself first. They'll need far longer than you did.
