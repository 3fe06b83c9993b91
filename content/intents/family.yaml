- id: family.love
  negatedIntent: family.conflict
  patterns:
    - i love my family
    - my family is amazing
    - family means everything to me
    - i'm close to my family
    - i have great parents
    - my family is very supportive
    - we are a close family
    - my parents are the best
    - i'm grateful for my family
    - my family is fine
    - family comes first
    - i like spending time with my family
    - my family makes me happy
    - let me tell you about my family
    - my parents have been married 30 years
    - i really love my family
    - my family is the best
    - i love my parents
  replies:
    - That's a good thing to have behind you. Who are you closest to?
    - Lovely to hear. Who's the one you talk to most?
    - That's real wealth. Who makes you laugh the most at home?
  followUp:
    choices:
      - keywords: [all, everyone]
        replies:
          - Very diplomatic. They'd be pleased.
    other:
      - text: Everyone should have someone like that. Do they know how much you think of them?
        followUp:
          yes:
            - Good. It never hurts to say it again.
          no:
            - Tell them sometime. They'll act embarrassed and remember it for years.
          unsure:
            - Tell them sometime. They'll act embarrassed and remember it for years.

- id: family.mother
  negatedIntent: family.conflict
  patterns:
    - i love my mum
    - my mom is the best
    - my mother is my hero
    - i'm close to my mother
    - my mum is amazing
    - i talked to my mom today
    - my mother works so hard
    - my mum called me
    - my mama na the best
    - my mom is my best friend
    - my mother raised me alone
    - i want to make my mum proud
    - my mum is so caring
    - my mother taught me everything
  replies:
    - She sounds like someone special. What's the best thing she's taught you?
    - Mothers carry so much. What do you admire most in her?
    - That's lovely. What's she like?
  followUp:
    other:
      - I'd guess some of that has rubbed off on you. She'd probably love to hear you say it.

- id: family.father
  negatedIntent: family.conflict
  patterns:
    - i love my dad
    - my father is my role model
    - my dad is the best
    - i'm close to my father
    - my dad is so funny
    - i talked to my dad today
    - my father works very hard
    - my dad called me
    - my papa na correct man
    - my dad taught me a lot
    - i want to make my father proud
    - my dad is my hero
    - i look up to my father
    - i spent the day with my dad
    - me and my dad went fishing
    - my dad is awesome
    - i really admire my dad
  replies:
    - He sounds like a good one. What have you picked up from him?
    - That's lovely. What's he like?
    - It's good to have a dad you can say that about. What do you like most about him?
  followUp:
    other:
      - That's the kind of thing that gets passed down. Tell him one day, even if he only grunts.

- id: family.siblings
  negatedIntent: family.onlyChild
  patterns:
    - i have two brothers
    - i have a sister
    - i have three siblings
    - i am the oldest child
    - i'm the youngest in my family
    - i come from a big family
    - i am the first born
    - i'm the middle child
    - i have a twin
    - i have a little brother
    - i'm the last born
    - there are six kids in my family
    - i have an older sister and a younger brother
    - i love my sister
    - my brother is my best friend
    - i have four sisters
    - i have 3 brothers and 2 sisters
    - i have one brother and one sister
    - i've got 4 siblings
    - i'm the oldest of five
    - i am the youngest of seven
    - i have two younger sisters
    - i have an elder brother
    - there are four of us kids
    - i'm the second of six children
    - my little sister is the cutest
    - i'm the only girl in my family
    - i'm the only boy among my sisters
    - i'm really close with my brother
  replies:
    - So you know all about sharing, willingly or not. Do you get along?
    - Built in company, and built in rivals. Are you close?
    - Then your house was probably never too quiet. Do you get on well?
  followUp:
    yes:
      - text: That's lucky. Who's the troublemaker?
        followUp:
          choices:
            - keywords: [me, i am, myself]
              replies:
                - An honest confession! Every family needs one.
          other:
            - I suspect they'd give me a different answer.
    no:
      - That's common, and it often softens with age and a bit of distance.
    andYou:
      - No brothers or sisters here, unless you count the other apps.
    other:
      - That's siblings for you. Nobody else can annoy you so fast or know you so well.

- id: family.onlyChild
  patterns:
    - i am an only child
    - i have no siblings
    - i don't have brothers or sisters
    - i wish i had a sister
    - i wish i had a brother
    - it's just me and my parents
    - i grew up without siblings
    - i'm the only kid in my family
    - i have a small family
    - na only me my parents born
    - i am a single child
    - no brothers or sisters
    - i'm their only child
    - i never had siblings
  replies:
    - All the attention, and nobody to blame for the broken cup. Friends can make very good siblings.
    - A quieter house, then. People from small families often get good at choosing their own people.
    - It has its perks and its quiet moments, I imagine. At least nobody borrows your clothes.

- id: family.siblingFight
  patterns:
    - my brother is annoying
    - i had a fight with my sister
    - my sister takes my things
    - my siblings drive me crazy
    - i hate my brother
    - my little brother won't leave me alone
    - my sister and i always argue
    - i'm angry with my brother
    - my brother isn't talking to me
    - my sister is so mean
    - i don't get along with my siblings
    - my brother broke my phone
    - my sister dey vex me
    - my older brother bosses me around
    - i don't like my sister
    - my brother is an idiot
    - my sister is so annoying
    - i'm not close to my brother
    - i'm so furious with my brother
    - i'm mad at my sister
    - my brother keeps annoying me
  replies:
    - Nobody finds your buttons like a sibling. They helped install them. Is this the usual stuff or something bigger?
    - Ugh, and you can't even resign from them. Is it an everyday squabble or more serious?
    - That's maddening, especially from someone who knows you so well. Is it the usual, or worse this time?
  followUp:
    choices:
      - keywords: [usual, everyday, normal, small]
        replies:
          - Then a few hours apart and a shared snack will probably do it.
      - keywords: [bigger, serious, worse, big]
        replies:
          - Then it deserves a proper talk once you've both cooled. Stick to this one thing, and leave the old ones out.
    other:
      - Give it a little time, then say what you'd like them to do differently. It works better than the list of crimes.

- id: family.conflict
  patterns:
    - i had a fight with my mum
    - i argued with my dad
    - my parents don't understand me
    - my mom yelled at me
    - my father is angry with me
    - i hate my parents
    - i have family problems
    - my family is driving me crazy
    - my mum keeps nagging me
    - i don't get along with my family
    - my parents scolded me
    - family wahala
    - my dad never listens to me
    - my family is toxic
    - i'm mad at my mother
    - my parents are annoying
    - my mom is always on my case
    - my dad is always shouting at me
    - i don't like my family
    - my mother and i don't get along
    - i'm not close to my dad
    - my mum is mad at me
    - i don't talk to my father
    - i hate my family
    - i hate my mom
    - i had a big fight with my parents
    - my mom and i had an argument
    - i'm angry with my dad
    - my parents are always yelling at me
  replies:
    - Trouble at home is hard, because there's nowhere to clock off. What's it about?
    - I'm sorry. It stings more when it's family. What started it?
    - That's tiring, and you can love them and still be fed up. What's been happening?
  followUp:
    no:
      - That's fine. A bit of space might do everyone good.
    other:
      - text: I can see why that's hard. Could you talk to them when things are calmer?
        followUp:
          yes:
            - Pick a quiet moment and start with how you feel, before what they did. It lowers the drawbridge.
          no:
            - Then a relative they respect might carry the message for you. Or write it down, since nobody can interrupt a note.
          unsure:
            - Then a relative they respect might carry the message for you. Or write it down, since nobody can interrupt a note.

- id: family.strict
  patterns:
    - my parents are too strict
    - my parents won't let me go out
    - i'm grounded
    - my mum took my phone
    - my parents control everything
    - they treat me like a child
    - i have no freedom at home
    - my parents don't trust me
    - my dad is overprotective
    - i have no privacy at home
    - how do i convince my parents
    - my parents said no
    - my mom checks my phone
    - my parents have too many rules
  replies:
    - That's frustrating. Strictness is often worry in a uniform. Ask what they're afraid of, and answer that.
    - It's hard when you feel ready and they don't. Ask for one small freedom, handle it perfectly, then ask for the next.
    - I can see why that chafes. A calm plan with who, where and when gets further than any argument.

- id: family.pressure
  patterns:
    - my parents expect too much
    - my parents want me to be a doctor
    - my family is pressuring me
    - my parents compare me to others
    - i'm afraid of disappointing my parents
    - my parents chose my course
    - nothing i do is enough for my dad
    - my parents prefer my sister
    - my family doesn't support my dream
    - how do i tell my parents i failed
    - my parents only care about marks
    - everyone at home expects me to succeed
    - my mum compares me with my cousin
    - my parents are disappointed in me
  replies:
    - That's a heavy thing to carry, other people's hopes on top of your own. Do they know how it feels?
    - It's hard when love comes out as pressure. Have you ever told them what it's like for you?
    - I'm sorry. You're a whole person, whatever the scoreboard says. Could you talk to them about it?
  followUp:
    yes:
      - That takes courage. It may need more than one talk, and showing them a plan of your own helps.
    no:
      - Start with whichever one listens better, or a relative they respect. Often they're frightened for you and saying it badly.
    unsure:
      - Start with whichever one listens better, or a relative they respect. Often they're frightened for you and saying it badly.
    other:
      - You can respect them and still want your own life. Go a step at a time.

- id: family.parentsFighting
  patterns:
    - my parents are fighting
    - my parents are getting divorced
    - my mum and dad always argue
    - my parents separated
    - there's always shouting at home
    - my parents are divorced
    - my dad left us
    - i'm caught between my parents
    - my parents don't talk to each other
    - there is no peace in my house
    - my father abandoned the family
    - my parents are splitting up
    - my family is falling apart
    - i grew up without my dad
  replies:
    - I'm sorry. That shakes the ground under you, and none of it is your fault or yours to fix.
    - That's painful to live with. You don't have to take sides. A relative or teacher you trust could be good to lean on.
    - I'm so sorry. Home should be the easy place. Tell someone you trust how it is, especially if you ever feel unsafe.

- id: family.miss
  patterns:
    - i miss my family
    - i miss my mum
    - i miss my parents
    - i miss my dad
    - my family lives far away
    - i haven't seen my family in a year
    - i miss my kids
    - i miss my sister
    - i miss my brother
    - i wish i could see my family
    - i'm away from my family
    - i miss my mom so much
    - my children have all left home
    - i really miss my siblings
    - i miss my grandma
    - i miss my grandparents
    - i miss my mother
    - i miss my son
  replies:
    - That's a deep kind of missing. What do you miss most?
    - Family leaves a particular shape of gap. What would you do together if you could?
    - Oh, that aches. What's the thing you'd most like right now?
  followUp:
    other:
      - It's always the ordinary things. It says a lot about what you share.

- id: family.visiting
  patterns:
    - i'm visiting my family
    - my parents are coming to visit
    - we have a family reunion
    - i'm spending time with family
    - my cousins are here
    - i am going home to see my parents
    - we had a family dinner
    - i'm at my aunt's house
    - we have relatives over
    - i went to see my sister
    - i'm travelling to the village
    - my brother came home
    - i am with my family
    - i'm going to my native place
    - we have guests at home
    - i'm going home for thanksgiving
    - i'm going home for christmas
    - i went home for the break
    - i get to see my family next week
    - i spent the holidays with my family
    - my mom is visiting this weekend
  replies:
    - Family time! That usually means plenty of food and plenty of questions. Do you enjoy it?
    - Lovely. There's nothing like people who knew you when you were small. Is it fun when you're all together?
    - That'll be a full house. Do you like these get togethers?
  followUp:
    yes:
      - Then soak it up, and take a photo. Somebody always forgets.
    no:
      - They can be a lot. Volunteering for errands is the classic escape.
    other:
      - Families are like that. You'll come away with a story either way.

- id: family.kids
  negatedIntent: family.noKids
  patterns:
    - i have two kids
    - i am a mother
    - i'm a dad
    - i have a daughter
    - i have a son
    - i love my children
    - i'm a stay at home mum
    - i have three children
    - my son is five
    - i am a parent
    - i'm playing with my kids
    - my daughter is so funny
    - i have grandchildren
    - i am a housewife with kids
    - my baby started walking
    - i have a 2 year old
    - i have a baby girl
    - i'm a mom of three
    - my kids are my world
    - i have a little boy
  replies:
    - Children do fill a life, and a house. What's the latest thing that made you laugh?
    - That's a big job and a big love. What's the best part for you?
    - How lovely. They change so fast, don't they? What's been your favourite moment lately?
  followUp:
    other:
      - Write that one down somewhere. You think you'll remember them all, and then there are too many.

- id: family.parenting
  patterns:
    - my kids are driving me crazy
    - my child won't listen
    - parenting is hard
    - my baby won't stop crying
    - my toddler throws tantrums
    - my teenager is so rude
    - i'm a single mother and it's hard
    - my son refuses to study
    - i feel like a bad parent
    - my baby doesn't sleep
    - my children keep fighting
    - how do i discipline my child
    - my daughter won't eat
    - the kids have worn me out
    - i'm worried about my son
    - my kids are finally asleep
    - my kids won't go to bed
    - my kids don't listen to me
  replies:
    - That's exhausting, and worrying about it is what good parents do. Is there anyone who could give you an hour off?
    - Children can use up a whole day's patience by breakfast. Do you get any help?
    - It's the hardest job, and there's no closing time. Can anyone share the load for a bit?
  followUp:
    yes:
      - Take them up on it, and spend the time resting. Everything's easier after a break.
    no:
      - That's a lot on one person. When you're near the edge, make sure they're safe and step away for five minutes.
    other:
      - You don't need to be perfect at this. Calm and steady most of the time is plenty.

- id: family.baby
  patterns:
    - my sister had a baby
    - we just had a baby
    - i'm going to be an aunt
    - my wife gave birth
    - i became a father
    - i have a new niece
    - i'm an uncle now
    - my wife don born
    - we are expecting a baby
    - i just gave birth
    - there's a new baby in the family
    - my nephew was born today
    - i'm going to be a dad
    - my friend had a baby
    - we have a naming ceremony
    - my wife and i just had our first kid
    - our first child was born last week
    - we have a newborn
    - my brother and his wife had a baby girl
  replies:
    - A whole new person! Congratulations. I hope everyone's doing well.
    - Oh, that's wonderful news. Such a small human, and such a big change.
    - Congratulations! Wishing you all health, and the parents some sleep.

- id: family.pregnant
  patterns:
    - i am pregnant
    - i think i'm pregnant
    - i just found out i'm pregnant
    - my girlfriend is pregnant
    - my wife is pregnant
    - i'm six months pregnant
    - my pregnancy test is positive
    - i get belle
    - my period is late
    - i might be pregnant
    - i'm expecting
    - i am having a baby
    - pregnancy is tiring
    - i have morning sickness
  replies:
    - That's a big thing to have on your mind. How are you feeling about it?
    - Oh, that's a lot to take in. How do you feel?
    - That can stir up all sorts of feelings. What's it like for you?
  followUp:
    choices:
      - keywords: [happy, excited, great, good, glad]
        replies:
          - Then I'm delighted for you! Regular clinic visits are the best gift for mother and baby.
      - keywords: [scared, worried, afraid, nervous, bad, confused]
        replies:
          - That's very understandable. A nurse can talk it through privately, and one trusted person beside you helps a lot.
    other:
      - It's fine to feel several things at once. A nurse or midwife is the best person for any questions.

- id: family.grandparents
  patterns:
    - i love my grandma
    - i live with my grandparents
    - my grandfather tells great stories
    - i visited my grandmother
    - my granny is ninety
    - my grandma raised me
    - my grandpa is so wise
    - i'm at my grandma's house
    - my grandmother cooks the best food
    - i called my grandad
    - i'm close to my grandparents
    - my nani is the sweetest
    - i look after my grandmother
    - i'm going to see my grandparents
  replies:
    - Grandparents are whole libraries. Ask what they got up to at your age, you may be surprised.
    - That's precious. Record one of their stories on your phone sometime. You'll be glad you did.
    - Lovely. Time with them is one of those things nobody ever regrets.

- id: family.livingWith
  patterns:
    - i live with my parents
    - i still live at home
    - i stay with my uncle
    - i live with my sister
    - i live in a joint family
    - i live with roommates
    - i stay in a hostel
    - i live in a dorm
    - i share a room with my brother
    - i live with my family
    - i have five roommates
    - i share a flat with friends
    - i stay with relatives
    - my roommates are great
    - i live at home with my mum
    - i have three roommates
  replies:
    - So there's usually someone about. Do you like having the company?
    - Shared living, with all its noise and comfort. Does it suit you?
    - Then you're never short of someone to talk to. Do you enjoy it?
  followUp:
    yes:
      - That's good. It's nice to come back to a light already on.
    no:
      - It's hard never having the place to yourself. A daily walk can be your private room.
    other:
      - It's always a trade between company and peace.

- id: family.inLaws
  patterns:
    - my mother in law is difficult
    - my in laws interfere
    - my relatives are so nosy
    - my aunt keeps criticising me
    - i don't get along with my in laws
    - my uncle is causing trouble
    - my relatives gossip about me
    - my stepmother treats me badly
    - my husband's family doesn't like me
    - we are fighting over family property
    - my cousin is annoying
    - my sister in law is rude
    - relatives keep asking questions
    - i don't like my stepdad
  replies:
    - Relatives come with opinions included, sadly. Stay polite, share less, and find one ally among them.
    - That's tricky, because you can't just walk away. Choose the one thing worth standing firm on and let the small ones pass.
    - That's wearing. Sometimes a word lands better coming from someone they already listen to.

- id: family.babysitting
  patterns:
    - i'm babysitting
    - i am looking after my little sister
    - i'm watching my nephew
    - i have to take care of my siblings
    - i'm playing with my niece
    - i am minding the neighbour's kids
    - i work as a nanny
    - i love kids
    - my nephew is so cute
    - i'm taking care of a baby
    - how do i keep a child entertained
    - i look after children
    - my niece is adorable
    - i'm picking up my little brother
  replies:
    - Small people, enormous energy. A made up treasure hunt buys a surprising amount of peace.
    - Children are excellent company and terrible bosses. There are stories in the Library if you need reinforcements.
    - That's sweet, and harder work than it looks. If it goes quiet, go and check.

- id: family.relativeJob
  patterns:
    - my dad is a doctor
    - my mum is a teacher
    - my brother is in the army
    - my sister is a nurse
    - my father is a farmer
    - my mother is a trader
    - my dad works in a bank
    - my husband is an engineer
    - my parents run a shop
    - my brother is at university
    - my sister is studying law
    - my wife works at a hospital
    - my uncle is a pastor
    - my mom works in an office
    - my dad is a driver
    - my dad is a professor
  replies:
    - So you've had a close look at that life. Has it ever tempted you?
    - I bet you hear some stories. Would you do the same yourself?
    - You've probably picked up more about it than you realise. Does it appeal to you?
  followUp:
    yes:
      - Then you've got the best adviser right in the family.
    no:
      - Seeing it up close will do that. You've your own road.
    other:
      - It's useful to have seen it from the inside, either way.

- id: family.relativePlace
  patterns:
    - my parents live in texas
    - my sister lives in london
    - my brother lives abroad
    - my family lives in the village
    - my parents live in another country
    - my family is back in california
    - my mum lives in another state
    - i have relatives in canada
    - my family moved to ohio
    - my grandparents live nearby
    - my family is spread all over
    - my dad works in dubai
    - my family lives a few hours away
    - my son lives in america
    - most of my family is in lagos
  replies:
    - Families do spread themselves about. Do you get to see each other much?
    - So part of your heart has another address. Do you visit often?
    - That gives you somewhere to visit, at least. Do you see them often?
  followUp:
    yes:
      - That's good. It's easy to let it slide.
    no:
      - That's hard. Thank goodness for voice notes.
    other:
      - It never feels like quite enough, does it. Calls help in between.

- id: family.noKids
  patterns:
    - i don't have kids
    - i have no children
    - we don't have children yet
    - i'm not a parent
    - i don't want kids
    - i want kids someday
    - no kids yet
    - i'm not sure i want children
    - i'd like a big family one day
    - i am childless
    - should i have children
    - i'm not ready for kids
    - i want to be a mother
    - i hope to be a dad someday
  replies:
    - That's such a personal thing, and people can be very nosy about it. How do you feel about it?
    - Lives come in all shapes, and on all timetables. Is it on your mind much?
    - There's no one right way on that. How does it sit with you?
  followUp:
    other:
      - Thanks for telling me. It's your life, and nobody else's timetable counts.

- id: family.infertility
  patterns:
    - we can't have children
    - we've been trying for a baby
    - i can't get pregnant
    - i'm struggling with infertility
    - we are still waiting for a child
    - ivf didn't work
    - my wife can't conceive
    - everyone is pregnant except me
    - people mock me for not having a child
    - i'm trying to conceive
    - another negative pregnancy test
    - we've been married for years with no baby
    - i'm looking for the fruit of the womb
    - the doctor says i may be infertile
  replies:
    - That kind of waiting is so hard, and mostly invisible. It's nobody's fault. I hope you have someone gentle to talk to.
    - Hoping month after month takes a lot out of you. You don't owe anyone an explanation.
    - That's a tender thing to carry. A proper clinic can advise both partners, and your worth doesn't hang on the answer.

- id: family.proud
  patterns:
    - i'm so proud of my daughter
    - my son passed his exams
    - my sister graduated
    - my brother got a job
    - my daughter won a prize
    - i'm proud of my little brother
    - my child came first in class
    - my husband got promoted
    - my friend got into university
    - i'm so happy for my friend
    - my wife got a new job
    - i'm so proud of my kids
    - my sister got a scholarship
    - my mum finished her degree
    - i'm really proud of my sister
  replies:
    - That's wonderful! Someone else's win can feel even better than your own.
    - How lovely. Say it to their face, they'll carry it for years.
    - Congratulations to them! It's a fine thing to have someone cheering like you.

- id: family.roots
  patterns:
    - my family is from mexico
    - my parents are immigrants
    - my roots are in the village
    - i am half italian
    - my ancestors came from ireland
    - we moved here when i was little
  replies:
    - Roots like that come with stories. Which traditions have you kept?
    - That's a good thing to carry. Does it show up most in the food or the language?
    - There's history in that. Do you feel close to the place?
  followUp:
    other:
      - It's good when some of that gets handed down.
