- id: work.atWork
  patterns:
    - i am at work
    - i'm working
    - just working
    - i'm at the office
    - i am working right now
    - i dey work
    - i'm on my shift
    - i'm on my lunch break
    - i am going to work
    - i have work today
    - i'm stuck at work
    - i have to work tomorrow
    - i'm heading to the office
    - i am on duty
    - sitting at my desk at work
    - i'm on a break at work
    - i'm on my way to work
    - i'm about to start my shift
    - i have to go to work soon
    - i'm at work right now
    - i work later today
    - at work
    - i'm still at work
    - i'm working today
    - i am in office
  replies:
    - Ah, earning a living. Is work busy these days?
    - The daily grind. Are they keeping you busy?
    - I won't tell the boss you're chatting. Is there a lot on?
  followUp:
    yes:
      - text: Then pace yourself and take your breaks. What do you do?
        followUp:
          other:
            - That sounds like it keeps you on your toes. I hope the hours go quickly.
    no:
      - A quiet spell. Enjoy it discreetly.
    other:
      - I hope the hours go quickly and nobody calls a meeting.

- id: work.finished
  patterns:
    - i just got off work
    - i'm done with work
    - i just finished my shift
    - i just got home from work
    - work is over for today
    - i don close from work
    - i'm leaving the office
    - just clocked out
    - i came back from office
    - i worked all day
    - finally finished work
    - i'm back from work
    - i had work today
    - i just closed for the day
    - just got off work
    - just got back from work
    - i finished work early today
  replies:
    - The best part of the working day. How did it go?
    - Free at last! How was it?
    - That's another one done. How was work?
  followUp:
    choices:
      - keywords: [good, fine, great, okay, well]
        replies:
          - Glad to hear it. The rest of the day's all yours.
      - keywords: [bad, tiring, long, stressful, busy, terrible, boring]
        replies:
          - Then leave it at the door. Food and a sit down, in that order.
    other:
      - Well, it's behind you now. Go and do something that isn't useful.

- id: work.haveJob
  negatedIntent: work.unemployed
  patterns:
    - i have a job
    - i work full time
    - i work part time
    - i work in an office
    - i work for a company
    - i am a civil servant
    - i'm a receptionist
    - i work on campus
    - i am a manager
    - i work in hr
    - i'm a secretary
    - i work for the government
    - i am an administrator
    - i work for an ngo
    - i'm a consultant
    - i work at a library
    - i am a lawyer
    - i work in marketing
    - i'm an accountant
    - i work as an analyst
    - i am a journalist
    - i'm a banker
    - i work as an assistant
    - i am an architect
    - i'm a police officer
    - i am a soldier
    - i work in sales
    - i work in insurance
    - i work in real estate
    - i work at a warehouse
    - i work as a translator
    - i'm a pilot
    - i work in finance
    - my job is in logistics
    - i work at a bookstore
    - i work as a clerk
    - i'm a project manager
    - i work as a teaching assistant
    - i have a summer job
    - i work at a gym
    - i'm in the military
    - i work in oil and gas
    - i work at a daycare
    - i work at a small company downtown
    - i have a part time job
    - i've worked there for three years
  replies:
    - That must fill a good part of your week. Do you enjoy it?
    - Ah, so that's where your days go. Do you like it?
    - Good for you. Does it suit you?
  followUp:
    yes:
      - text: That's worth a lot. What's the best part?
        followUp:
          other:
            - That's the kind of thing that gets you out of bed on a Monday.
    no:
      - text: That's a lot of hours to not enjoy. What would you rather do?
        followUp:
          other:
            - Keep that in sight. One small step a week adds up.
    andYou:
      - This is my job, and I've had worse. Well, I haven't, but I like it.
    other:
      - Most jobs are a mixture. Good people around you make the biggest difference.

- id: work.jobHealth
  patterns:
    - i am a nurse
    - i'm a doctor
    - i work in a hospital
    - i am a pharmacist
    - i'm a midwife
    - i work at a clinic
    - i am a caregiver
    - i'm a dentist
    - i work in healthcare
    - i am a lab technician
    - i'm a paramedic
    - i am a social worker
    - i'm a therapist
    - i am a community health worker
  replies:
    - So you spend your days looking after other people. Do you get any time to look after yourself?
    - That's work that really matters, and I bet it's tiring. Do you get enough rest?
    - You meet people on some of their hardest days. Do you manage to switch off afterwards?
  followUp:
    yes:
      - Good. Guard that, it's what keeps you going.
    no:
      - I suspected as much. Take the advice you'd give anyone else, even ten minutes of it.
    other:
      - It's a hard balance. I hope someone thanks you properly this week.

- id: work.jobTech
  patterns:
    - i am a software engineer
    - i'm a programmer
    - i work in tech
    - i am a web developer
    - i work in it support
    - i'm a data analyst
    - i am an engineer
    - i work with computers
    - i'm a product designer
    - i write software for a living
    - i am a network technician
    - i work at a startup
    - i'm a developer
    - i am a research assistant
  replies:
    - So you solve puzzles for a living, and fix relatives' phones for free. What are you working on?
    - A professional problem solver! What's the current puzzle?
    - Nice. That's a job where you never finish learning. What are you working on lately?
  followUp:
    other:
      - That sounds like it has some knots in it. I hope it works first time, for once.

- id: work.jobTrade
  patterns:
    - i am a tailor
    - i'm a mechanic
    - i am a carpenter
    - i'm an electrician
    - i am a hairdresser
    - i'm a barber
    - i am a plumber
    - i work in construction
    - i'm a welder
    - i am a fashion designer
    - i repair phones
    - i'm a makeup artist
    - i am a bricklayer
    - i make shoes
    - i'm a chef
    - i work in a factory
    - i'm a mechanic by trade
    - i work as a tailor
    - i work as an electrician
  replies:
    - Skilled hands! It must be good to see what you've done at the end of a day. How did you learn?
    - That's work people will always need. How did you get into it?
    - I admire that, having no hands at all. Who taught you?
  followUp:
    choices:
      - keywords: [myself, self, youtube]
        replies:
          - Self taught! That takes real stubbornness, the good kind.
    other:
      - And then years of practice, I bet. A skill like that goes everywhere with you.

- id: work.jobService
  patterns:
    - i work in a restaurant
    - i'm a waiter
    - i work in retail
    - i am a cashier
    - i work at a call centre
    - i'm in customer service
    - i work in a hotel
    - i am a sales rep
    - i work at a supermarket
    - i'm a cleaner
    - i am a security guard
    - i work in fast food
    - i'm a barista
    - i work at a bank
    - i am a janitor
  replies:
    - So you see the public at its best and its worst. Are people mostly nice to you?
    - That takes more patience than anyone gives you credit for. Do people treat you well?
    - You must have some stories. Are most people decent?
  followUp:
    yes:
      - Good. The nice ones do make the day go faster.
    no:
      - I'm sorry. Everyone should have to do your job for a week.
    other:
      - It only takes one rude one to stick in the mind. I hope the next is a delight.

- id: work.jobDriver
  patterns:
    - i am a driver
    - i drive a taxi
    - i ride okada
    - i'm a delivery rider
    - i drive a truck
    - i am a bus driver
    - i drive for uber
    - i ride a boda boda
    - i drive an auto rickshaw
    - i'm a dispatch rider
    - i drive keke
    - i do deliveries
    - i am a conductor
    - i'm on the road all day for work
  replies:
    - Long hours on the road take real concentration. You must know every shortcut and pothole by name.
    - You keep everyone else's day moving. Stretch when you can, and only chat to me when you're parked.
    - I bet you see all of life out there. May the traffic be light and the customers have change.

- id: work.loveJob
  negatedIntent: work.hateJob
  patterns:
    - i love my job
    - i enjoy my work
    - work is going well
    - i like my job
    - my job is fun
    - i have a great boss
    - my colleagues are lovely
    - work was good today
    - i have the best job
    - my boss praised me
    - i'm happy at work
    - my work is rewarding
    - i like my coworkers
    - i had a great day at work
  replies:
    - That's worth more than people realise. It makes the whole week lighter.
    - Lovely to hear. Not everyone gets to say that about work.
    - Good! Note down the things that go well. They're handy when it's time to ask for more.

- id: work.hateJob
  patterns:
    - i hate my job
    - my job is boring
    - i don't like my work
    - work sucks
    - i'm tired of my job
    - i dread going to work
    - my workplace is toxic
    - i am unhappy at work
    - this work don tire me
    - i don't want to go to work
    - my job is a dead end
    - i had a bad day at work
    - work was terrible today
    - i'm fed up with this job
    - i really hate my job
    - my job sucks
    - i can't stand my job
  replies:
    - text: That's a lot of your life to spend feeling like that. What's the worst part?
      suggestions: [The work, The people, The pay]
    - text: Ugh, I'm sorry. Is it the work, the people or the pay?
      suggestions: [The work, The people, The pay]
    - That drains you even after hours. What's getting to you most?
  followUp:
    choices:
      - keywords: [people, boss, manager, colleagues]
        replies:
          - text: People make or break a job. Is there anyone there on your side?
            followUp:
              yes:
                - Stick close to them. One ally makes it far more bearable.
              no:
                - That's lonely. Keep your life outside it full, and start looking around quietly.
      - keywords: [pay, money, salary]
        replies:
          - It's hard to care when the pay doesn't. Find out what others get for the same work, then ask or look around.
    other:
      - text: That would wear anyone down. Have you thought about looking elsewhere?
        followUp:
          yes:
            - Then look while you're still being paid. One application a week is a start.
          no:
            - Fair enough. Take what skills you can from it, and keep your evenings for yourself.

- id: work.boss
  patterns:
    - my boss is annoying
    - i hate my boss
    - my manager shouted at me
    - my boss is so rude
    - my oga too dey shout
    - my boss doesn't appreciate me
    - my manager micromanages me
    - i had an argument with my boss
    - my boss is unfair
    - how do i deal with a difficult boss
    - my supervisor at work is always criticising me
    - my boss is driving me crazy
    - my boss blamed me
    - i got a query at work
    - my boss is a jerk
    - my boss is such an idiot
    - my manager is stupid
    - my boss is the worst
    - my boss is mean to me
    - my boss hates me
    - my manager is useless
    - i'm angry at my boss
    - my manager yelled at me today
    - my boss yelled at me
  replies:
    - A hard boss can spoil a perfectly good job. Does this happen a lot?
    - Ugh, and you can't even answer back. Is it a regular thing?
    - That's stressful, when they have so much say over your day. Is it often like this?
  followUp:
    yes:
      - text: Then keep notes and get instructions in writing. Is there anyone above them you trust?
        followUp:
          yes:
            - Take them facts and dates, calmly. That's much harder to brush off.
          no:
            - Then do solid work, protect your peace and quietly look around.
    no:
      - Then it may be their bad day landing on you. Let it cool before you respond.
    other:
      - Say the rude version to me and the calm version to them. It works out cheaper.

- id: work.colleagues
  patterns:
    - my coworker is annoying
    - my colleagues gossip about me
    - a colleague took credit for my work
    - i don't get along with my coworkers
    - office politics is tiring
    - my coworkers are lazy
    - i had a fight with a colleague
    - my team ignores me
    - someone at work is rude to me
    - i hate my colleagues
    - i do everyone's work at the office
    - my workmate keeps undermining me
    - how do i handle a difficult coworker
    - people at work don't like me
    - my coworker keeps stealing my lunch
    - i feel overlooked at work
    - my colleague is so annoying
    - my coworkers are driving me crazy
  replies:
    - You don't get to choose them, and yet there they are every day. Stay polite, and make sure your own work is seen.
    - That's tiring. One calm, private word about one specific thing often does more than weeks of simmering.
    - Ugh. Keep it friendly and keep it in writing, and don't let them come home with you in your head.

- id: work.overworked
  patterns:
    - i have too much work
    - work is stressful
    - i'm overworked
    - i work long hours
    - i am working late again
    - my workload is crazy
    - i have to work on the weekend
    - i'm doing overtime
    - work is hectic
    - too much work pressure
    - i have no work life balance
    - i work two jobs
    - work wan kill me
    - i've been in meetings all day
    - work has been so busy
    - work was crazy today
    - work was so busy today
    - i'm stressed about work
    - my job is so stressful
    - i have so much work to do
    - work is killing me
  replies:
    - That's a heavy load. Ask which thing matters most, and let the rest queue behind it.
    - Work will take every hour you leave lying around. Pick a stopping time today and keep it.
    - No wonder you're stretched. Do eat something proper, and not while working.

- id: work.workAndStudy
  patterns:
    - i work and study at the same time
    - it's hard to balance school and work
    - i have a job and classes
    - i study after work
    - i'm a part time student
    - how do i combine work and school
    - i go to night school
    - i run a business while in school
    - i have no time to study because of work
    - i'm working my way through college
    - i juggle work and studies
    - i'm a working student
    - i study while raising kids
    - i attend weekend classes
  replies:
    - That's two lives in one week, and I'm impressed. Small daily scraps of study add up faster than you'd think.
    - That takes grit. Give your studies the first half hour of the day, before everything else spends your energy.
    - It's a lot, and it won't be for ever. Keep a few notes on you for queues and bus rides.

- id: work.nightShift
  patterns:
    - i work night shifts
    - i'm on night duty
    - i am working tonight
    - night shift is hard
    - i work the graveyard shift
    - i just finished a night shift
    - i work nights and sleep in the day
    - how do i stay awake at work
    - my shifts keep changing
    - i have a twelve hour shift
    - i'm working a double shift
    - i have an early shift
    - i work odd hours
    - i'm on call tonight
  replies:
    - Odd hours are hard on a body. Keep moving, drink water, and defend your sleep afterwards like treasure.
    - The world runs on people working while others rest. Eat light, and make the room properly dark when it's your turn.
    - Shifts like that turn the days to soup. At least I'm up whenever you are.

- id: work.unemployed
  patterns:
    - i am unemployed
    - i need a job
    - i'm looking for a job
    - i don't have a job
    - i can't find work
    - i am jobless
    - job hunting is hard
    - i no get work
    - how do i get a job
    - i've applied everywhere and heard nothing
    - i'm applying for jobs
    - there are no jobs
    - i have been job searching for months
    - help me find work
    - i need an internship
    - every job wants experience
    - i'm between jobs
    - i'm hoping to get an internship this summer
    - i'm trying to find a part time job
    - i graduated but i can't get a job
    - i'm searching for work
  replies:
    - Looking for work is a job in itself, with worse feedback. What kind of work are you after?
    - That's a tough stretch, and it's no measure of your worth. What sort of job would you like?
    - It can be slow and discouraging, I know. What line of work are you hoping for?
  followUp:
    choices:
      - keywords: [any, anything]
        replies:
          - Being open helps, but people remember specifics. Pick two things you can do and tell everyone you know.
    other:
      - text: Tell everyone you know that's what you want, since many jobs travel by word of mouth. Is your CV ready?
        suggestions: [Yes, Not yet]
        followUp:
          yes:
            - Good. Adjust the top few lines for each job, and never pay anyone for an offer.
          no:
            - One clear page is enough. The course here on writing a CV and interviewing takes you through it.

- id: work.interview
  patterns:
    - i have a job interview
    - i have an interview tomorrow
    - how do i prepare for an interview
    - i'm nervous about my interview
    - interview tips
    - i got called for an interview
    - what should i say in an interview
    - my interview is next week
    - how do i answer tell me about yourself
    - i get interview
    - what should i wear to an interview
    - i have campus placements coming
    - help me practise for an interview
    - i'm going for an interview today
    - i have an interview with a bank on thursday
    - i've got a job interview on monday
    - i have an interview coming up
  replies:
    - text: An interview means they already like you on paper. Be neat, be early and bring three true stories of things you did well. Want to practise one?
      suggestions: [Yes, Not now]
    - text: The trick is examples. Anyone can say "hardworking", so show it with a story. Shall we try a question?
      suggestions: [Yes, Not now]
    - Learn what they do, dress a little smarter than the job, and have a question ready for them. Want a practice question?
  followUp:
    yes:
      - text: Here's a classic. Tell me about a time you solved a problem. What would you say?
        followUp:
          unsure:
            - Think of school, home or a side job. Anything that was going wrong until you stepped in will do.
          other:
            - Now check it has three parts, the problem, what you did and how it ended. Say it aloud twice and it's ready.
    no:
      - All right. Say your answers aloud once beforehand, and good luck!
    other:
      - Speak slowly, and remember you're finding out about them too.

- id: work.afterInterview
  patterns:
    - i had an interview today
    - i just finished my interview
    - my interview went well
    - i'm waiting to hear back about the job
    - the interview went badly
    - they haven't called me after the interview
    - i think i messed up my interview
    - i attended an interview yesterday
    - i hope i get the job
    - should i follow up after an interview
    - they said they'll get back to me
    - i just came from an interview
    - i applied for a job
    - i'm waiting for an offer letter
  replies:
    - Your part's done, and it's very hard to judge from the inside. Follow up politely in a week, and keep applying meanwhile.
    - Well done for putting yourself forward. The waiting's the worst bit, so keep another iron in the fire.
    - I hope it's a yes. Jot down what you'd do differently while it's fresh. That's useful either way.

- id: work.cv
  patterns:
    - how do i write a cv
    - help me with my resume
    - i need to update my cv
    - what should i put on my resume
    - i have no experience for my cv
    - how do i write a cover letter
    - cv tips
    - how long should a cv be
    - i'm working on my resume
    - how to write an application letter
    - my cv is empty
    - how do i make my cv stand out
    - i need a biodata for a job
    - is my cv good enough
  replies:
    - Keep it to a page or two, and say what you achieved as well as what you did. There's a whole course on CVs here.
    - Use the words from the job advert wherever they're true of you. Volunteering and helping in a family business count too.
    - Put your strongest, most relevant thing at the top, and get someone to check the spelling and your phone number.

- id: work.gotJob
  negatedIntent: work.rejected
  patterns:
    - i got the job
    - i got a new job
    - i've been hired
    - i got a job offer
    - i finally found work
    - i don get work
    - i got an internship
    - they offered me the position
    - i got placed
    - i landed my first job
    - i got my appointment letter
    - i am employed now
    - i just signed my contract
    - i got selected for the job
    - i just got a job
    - i got the job i wanted
    - i got hired today
  replies:
    - Congratulations! They chose well. When do you start?
    - That's brilliant news! When's the first day?
    - Yes! Well done, you. When do you begin?
  followUp:
    other:
      - text: Exciting! Are you nervous at all?
        followUp:
          yes:
            - Everyone is. Nobody expects you to know things in the first weeks, so ask all you like.
          no:
            - That's the way. Go in, learn the names and enjoy it.
          other:
            - A few butterflies are only proper. Celebrate first.

- id: work.newJob
  patterns:
    - i start a new job tomorrow
    - it's my first day at work
    - i just started a new job
    - i'm new at work
    - i am nervous about my new job
    - i start work on monday
    - tips for my first day at work
    - i'm doing an internship
    - i am an apprentice
    - i'm still learning the job
    - i feel lost at my new job
    - i'm on probation at work
    - i am doing my nysc
    - i'm learning a trade
    - i just started at a new company
    - i started my new job this week
  replies:
    - Being new is tiring for everyone. Carry a notebook, learn the names and ask questions while they're still expected.
    - Nobody expects you to know it all yet. Turn up on time and be easy to teach, and you're most of the way there.
    - The early weeks are the steepest. Find the person who knows how things really work, and be nice to them.

- id: work.rejected
  patterns:
    - i didn't get the job
    - i got rejected for a job
    - they gave the job to someone else
    - another rejection email
    - i failed the interview
    - i wasn't shortlisted
    - they turned down my job application
    - i didn't get the promotion
    - i was passed over at work
    - i keep getting rejected by employers
    - i didn't get the internship
    - i was not selected
    - they said i'm not qualified
    - i didn't get placed
  replies:
    - Oh, I'm sorry. That stings, especially once you'd pictured it. Be fed up today, and ask for feedback tomorrow.
    - That's a blow. These things often turn on details you never see, so don't read it as a verdict on you.
    - I'm sorry. You only need one yes, but the noes are horrible on the way to it.

- id: work.fired
  patterns:
    - i lost my job
    - i got fired
    - i was laid off
    - they sacked me
    - i've been made redundant
    - my contract was terminated
    - they let me go today
    - dem don sack me
    - my company closed down
    - i was dismissed from work
    - i got retrenched
    - i just got the sack
    - my job ended suddenly
    - they removed me from my job
    - got laid off this morning
    - i just got fired from my job
    - i lost my job last month
    - i was fired yesterday
  replies:
    - Oh no, I'm so sorry. That shakes everything at once. How are you holding up?
    - That's a hard blow, and it happens to very good people. How are you doing?
    - I'm sorry. You don't need a plan this minute. How are you feeling?
  followUp:
    other:
      - text: That's a lot to take in. Would it help to think about first steps?
        followUp:
          yes:
            - Ask for any pay you're owed and a reference. Then work out how long your money lasts, and tell people you're looking.
          no:
            - Then not today. Be with someone who's on your side, and let the rest wait.

- id: work.jobAtRisk
  patterns:
    - i might lose my job
    - i'm afraid of getting fired
    - there are layoffs at my company
    - my job is not secure
    - my contract ends soon
    - i think they want to sack me
    - i made a mistake at work
    - i got a bad performance review
    - i'm not meeting my targets
    - my company is downsizing
    - i am in trouble at work
    - i'm worried about my job
    - i got a warning at work
    - i feel i'm bad at my job
  replies:
    - That's a nasty worry to take to work each day. Ask plainly where you stand and what would help. Knowing beats guessing.
    - I'm sorry, that's stressful. Do the next piece of work well, and freshen up your CV just for your own peace of mind.
    - That would keep anyone on edge. Keep a record of what you've done well, and put a little money aside if you can.

- id: work.quit
  patterns:
    - i want to quit my job
    - should i resign
    - i'm thinking of leaving my job
    - i want to change careers
    - should i change jobs
    - i feel like resigning
    - i quit my job
    - i just resigned
    - how do i resign
    - i want a different job
    - i handed in my notice
    - should i take the new job offer
    - i need a career change
    - i'm leaving my company
    - i'm thinking about quitting
    - i'm thinking about quitting my job
    - should i quit my job
    - i'm going to resign next month
  replies:
    - That's a big move. Do you have something lined up?
    - That takes some nerve even to think about. Is there a next thing waiting?
    - Big decision. Do you know what you'd go to next?
  followUp:
    yes:
      - That makes it much safer. Get it in writing, and leave politely. The world is small.
    no:
      - Then count how many months you could manage without pay. That number will tell you how fast to move.
    unsure:
      - Then count how many months you could manage without pay. That number will tell you how fast to move.
    other:
      - That sounds worth exploring. Leave on good terms whatever you do.

- id: work.promoted
  negatedIntent: work.rejected
  patterns:
    - i got promoted
    - i got a raise
    - my salary was increased
    - i got a promotion today
    - they made me manager
    - i got a bonus
    - i got a hike
    - i was named employee of the month
    - dem promote me
    - i'm now the team lead
    - i got a pay rise
    - my appraisal went great
    - i've been given a bigger role
    - my boss gave me an increment
  replies:
    - Congratulations! It's good when the work gets noticed.
    - Well deserved, I'm sure! Enjoy it, and tell someone who'll make a fuss.
    - Look at you, going up in the world. That calls for something tasty.

- id: work.underpaid
  patterns:
    - my salary is too small
    - i am underpaid
    - how do i ask for a raise
    - my pay is not enough
    - i deserve a higher salary
    - how do i negotiate salary
    - i work hard for little money
    - my salary finishes too quickly
    - i haven't had a raise in years
    - they pay me peanuts
    - i want a promotion
    - how do i get promoted
    - my wages are low
    - others earn more than me for the same work
  replies:
    - Wanting your work properly rewarded is fair. List what you've achieved, find out the going rate, and ask for something specific.
    - Ask just after you've done something well, and talk about results more than needs. If it's no, ask what would make it a yes.
    - It's hard to give your best and not see it come back. Make your case calmly, and see what other places offer too.

- id: work.unpaid
  patterns:
    - i haven't been paid
    - my salary is late
    - they owe me three months salary
    - my boss hasn't paid me
    - salary never enter
    - we have not received our wages
    - my pay is delayed again
    - salary not credited yet
    - my employer refuses to pay
    - still waiting for my salary
    - they cut my pay
    - no salary this month
    - my allowance hasn't come
    - they keep postponing our pay
    - they haven't paid us since october
    - we haven't been paid for months
    - the company owes us salaries
  replies:
    - That's not fair, and your bills don't wait. Ask for a date in writing and keep a record of what you're owed.
    - I'm sorry, that throws everything off. If others are in the same position, asking together carries more weight.
    - How stressful. Warn anyone you owe before they have to ask. Most people are kinder when told early.

- id: work.career
  patterns:
    - what career should i choose
    - i don't know what job i want
    - what job would suit me
    - i need career advice
    - what should i do after graduation
    - how do i find my passion
    - should i follow passion or money
    - what should i become
    - which career pays well
    - i'm confused about my career
    - what skill should i learn
    - how do i choose a profession
    - what should i do after school
    - which skills are useful for jobs
  replies:
    - text: Most people find it by trying things, so you needn't know yet. Do you prefer working with people, things or ideas?
      suggestions: [People, Things, Ideas]
    - text: Look for something you can get good at that people will pay for. Are you drawn to people, things or ideas?
      suggestions: [People, Things, Ideas]
    - text: Let's narrow it down. Would you rather spend a day with people, things or ideas?
      suggestions: [People, Things, Ideas]
  followUp:
    choices:
      - keywords: [people]
        replies:
          - text: Then look at teaching, health, sales or managing. Could you follow someone in one of those for a day?
            followUp:
              yes:
                - Do. One real day tells you more than a month of wondering.
              no:
                - Then just ask one of them what the best and worst parts are.
      - keywords: [things, hands]
        replies:
          - Then trades, engineering, farming or design might suit. Offer to help someone for a week and see.
      - keywords: [ideas, numbers, computers]
        replies:
          - Then try programming, accounts, writing or research. The courses here are a free way to taste a couple.
    other:
      - Notice what people already ask you for help with. That's often the clue.

- id: work.dreamJob
  patterns:
    - i want to be a pilot
    - my dream is to be a musician
    - i want to become an actor
    - i want to be a footballer
    - my dream job is to be a chef
    - i'd like to be a journalist
    - i want to be an artist
    - i want to join the army
    - i hope to become an accountant
    - i want to be a youtuber
    - when i grow up i want to be an astronaut
    - i want to be famous
    - i want to become a police officer
    - i have big dreams
    - i want to be a designer
  replies:
    - That's a dream with some size to it. What draws you to it?
    - I like that you know what you want. What started it?
    - Somebody gets to, so why not you? What do you love about the idea?
  followUp:
    other:
      - text: That's a reason that can last. Have you taken a first step yet?
        followUp:
          yes:
            - Then you've already left the dreaming stage. Keep going.
          no:
            - Find someone who's done it and ask how they began. It's usually smaller than you'd expect.

- id: work.freelance
  patterns:
    - i work from home
    - i am a freelancer
    - i work remotely
    - how do i start freelancing
    - i want to work online
    - i do gigs online
    - how do i find freelance clients
    - i want a remote job
    - working from home is lonely
    - i'm self employed
    - i do freelance design
    - i am a content creator
    - i do freelance writing
    - i work for myself
  replies:
    - Freedom, with a boss who knows all your excuses. Set hours and a daily trip outdoors help a lot.
    - That way of working runs on trust. Good samples and a name for delivering on time bring the next job.
    - It suits people who can start without being told. Agree the pay in writing first, and never pay to get work.

- id: work.retired
  patterns:
    - i am retired
    - i just retired
    - i'm retiring soon
    - i am a pensioner
    - i stopped working years ago
    - retirement is quiet
    - what should i do in retirement
    - i'm enjoying my retirement
    - i retired from teaching
    - i retire next year
    - i don't work anymore i'm retired
    - i took early retirement
    - life after retirement
    - i'm a retired civil servant
  replies:
    - After all those working years, the time's your own. What do you most like doing with it?
    - That's a big change of pace, and well earned. What would you like more time for?
    - No more asking anyone for a day off. What's the best use of a free morning?
  followUp:
    other:
      - That sounds like a good way to spend it. I bet you've plenty to teach younger people too.
