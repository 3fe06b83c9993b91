- id: daily.relaxing
  patterns:
    - i'm just relaxing
    - i am chilling at home
    - i'm lying on the couch
    - just resting
    - i'm at home
    - i dey house
    - i'm taking it easy today
    - i am sitting in my room
    - just lounging around
    - i'm having a lazy day
    - i'm in my pyjamas
    - i am simply sitting
    - it's my day off
    - i'm putting my feet up
    - i'm free today
    - just hanging out at home
    - just relaxing
    - just chilling
    - i'm relaxing at home
    - i'm just sitting at home
    - just lying around
  replies:
    - That sounds like time well spent. Doing very little is an underrated skill.
    - Lovely. No rush here either, so we can talk about anything or nothing.
    - Good. Stay exactly as comfortable as you are.

- id: daily.gotHome
  patterns:
    - i just got home
    - i'm finally home
    - i am back home
    - i just reached home
    - i don reach house
    - just walked in the door
    - i got home late
    - home at last
    - i've just arrived
    - i made it home safely
    - i just came back from town
    - i just got in
    - i reached safely
    - i'm back in my room
  replies:
    - Welcome home. Shoes off! How was it out there?
    - That first sit down is the best. How's the day been?
    - Glad you're in. How did the day treat you?
  followUp:
    choices:
      - keywords: [good, fine, great, okay, well]
        replies:
          - Good to hear. Now get comfortable.
      - keywords: [bad, tiring, long, stressful, hectic]
        replies:
          - Then shut the door on it. Something to eat and a wash will help.
    other:
      - Well, you can leave it all outside now.

- id: daily.busy
  patterns:
    - i am busy
    - i'm so busy today
    - i have a busy day ahead
    - i've been really busy lately
    - i have lots to do today
    - i get plenty work
    - my schedule is packed
    - life is busy
    - i have errands to run
    - it's a busy week
    - i have a lot going on
    - i'm running errands
    - i have a meeting soon
    - i have no free time
    - i have a meeting in ten minutes
    - i'm very busy
    - pretty busy today
    - it's been super busy this week
  replies:
    - Sounds like a full plate. What's the main thing to get done?
    - Then I'm flattered you stopped by. What's top of the list?
    - Busy times. Which job matters most?
  followUp:
    other:
      - Do that one first and the rest will feel lighter. The To-Do list here can hold the others.

- id: daily.productive
  patterns:
    - i got a lot done today
    - i had a productive day
    - i finished my assignment
    - i finished all my work
    - i submitted my project
    - i'm done with my homework
    - i ticked everything off my list
    - i finally cleaned my room
    - i don finish my work
    - i completed my task
    - i feel productive
    - i finished my essay
    - i met my deadline
    - i'm all caught up
    - i just finished a ten page essay
    - i just turned in my paper
    - i finally finished my project
    - i just got my homework done
    - i finally finished my thesis
    - i just submitted my assignment
  replies:
    - Well done! That's a lovely feeling. Now rest like someone who's earned it.
    - Look at you, getting things finished. Enjoy the lightness.
    - Done is a beautiful word. Don't go straight looking for the next job.

- id: daily.chores
  patterns:
    - i'm doing laundry
    - i am cleaning the house
    - i have to wash the dishes
    - i'm doing chores
    - i'm washing clothes
    - i hate housework
    - my room is a mess
    - i need to clean my room
    - i dey wash cloth
    - i'm sweeping
    - i have to iron my clothes
    - i'm tidying up
    - so many chores to do
    - i have to fetch water
    - just doing laundry
    - i'm cleaning my room
    - doing the dishes
    - i have to do laundry today
    - i've been cleaning all day
  replies:
    - The work that's never finished. Three good songs will get you through a surprising amount.
    - Not glamorous, but the feeling afterwards is excellent. Start with the bit you can see most.
    - I'd help if I had arms. Race the clock for ten minutes and see how far you get.

- id: daily.gettingReady
  patterns:
    - i'm getting ready
    - i just took a shower
    - i'm about to have a bath
    - i am getting dressed
    - i need a shower
    - i'm brushing my teeth
    - i wan go baff
    - i'm getting ready to go out
    - i just freshened up
    - i'm doing my hair
    - i am preparing to leave
    - i just had my bath
    - i'm getting ready for the day
    - i'm going to freshen up
  replies:
    - A freshen up makes a new person of anyone.
    - Good. Some of the best ideas turn up during that sort of thing.
    - Very civilised. I'll stay here where it's dry.

- id: daily.whatToWear
  patterns:
    - what should i wear
    - i have nothing to wear
    - i can't decide on an outfit
    - which colour should i wear
    - help me pick clothes
    - what do i wear to a party
    - should i dress up
    - wetin i go wear
    - what should i wear today
    - how do i dress better
    - what should i wear to a wedding
    - how can i look good
    - should i cut my hair
    - i need style advice
  replies:
    - Go with whatever makes you stand up straighter. Neat and comfortable beats new.
    - Think of the last time someone said you looked well, and do that again.
    - Narrow it to two and ask a friend. If their answer disappoints you, pick the other.

- id: daily.late
  patterns:
    - i'm running late
    - i am late for work
    - i'm late for class
    - i'm always late
    - i'm in a hurry
    - i don late
    - i was late today
    - i'm going to be late
    - how do i stop being late
    - i'm rushing
    - i got to school late
    - i lost track of time
    - i missed my appointment
    - i'm behind schedule
  replies:
    - It happens. A quick honest message beats a long excuse, and no rushing across roads.
    - Clocks are merciless. Say sorry once and carry on calmly.
    - Oh, that flustered feeling. Next time, plan for when you have to leave, and add ten minutes.

- id: daily.waiting
  patterns:
    - i'm waiting for someone
    - i am in a queue
    - i'm waiting in line
    - i've been waiting for ages
    - my friend is late
    - i'm at the bank waiting
    - i hate waiting
    - i dey wait person
    - i'm in the waiting room
    - this queue isn't moving
    - i'm killing time
    - i'm waiting for a call
    - i feel impatient
    - i'm waiting for my turn
    - i'm waiting for my mom to pick me up
    - just waiting for my friend
    - i'm still waiting
  replies:
    - Waiting makes minutes twice as long. Want something to pass the time?
    - Then I've turned up at the right moment. Fancy a distraction?
    - The slowest kind of time. Shall we fill it?
  followUp:
    yes:
      - Look around and pick a stranger or an object, then invent its life story. Or say "riddle" and I'll test you.
    no:
      - Then we'll just wait together. I'm very good at it.
    other:
      - I hope it's not much longer.

- id: daily.lostThing
  patterns:
    - i lost my keys
    - i can't find my wallet
    - i lost my phone
    - i misplaced my id card
    - i can't find my glasses
    - i keep losing things
    - i left my bag on the bus
    - my money is missing
    - i lost my notebook
    - i've looked everywhere for it
    - i locked myself out
    - where did i put my keys
    - i lost my atm card
    - i lost something important
    - i lost my wallet today
    - i can't find my keys
    - i can't find my phone anywhere
    - i lost my purse yesterday
  replies:
    - Oh, that sinking feeling. Go back to the last place you're sure you had it, and retrace slowly.
    - How annoying. Check pockets and under things, then ask wherever you last were. If a bank card or SIM is involved, block it.
    - Ugh. Stop for a minute and replay your steps. Things tend to turn up once the panic leaves.

- id: daily.stolen
  patterns:
    - my phone was stolen
    - someone stole my bag
    - i got robbed last week
    - thieves broke into my shop
    - my wallet was stolen
    - i was pickpocketed
    - dem thief my phone
    - someone stole my money
    - my bike got stolen
    - our house was burgled
    - my goods were stolen
    - someone snatched my purse
    - my laptop got stolen
    - somebody took my things
  replies:
    - That's horrible, I'm so sorry. It shakes you as well as costing you. Are you all right?
    - Oh no. What a rotten thing to happen. Are you okay yourself?
    - I'm sorry. You didn't deserve that. Are you unhurt?
  followUp:
    yes:
      - That's the main thing. Block any cards or SIMs, change your passwords and report it when you can.
    no:
      - Then look after yourself first. Get to someone you trust, and get medical help if you're hurt.
    other:
      - It's normal to feel jumpy for a while. Block any cards or SIMs, report it, and stay near friends.

- id: daily.mishap
  patterns:
    - i spilled my drink
    - i broke a plate
    - i tore my trousers
    - i dropped my food
    - i stained my shirt
    - my shoe broke
    - i forgot my lunch
    - i broke my glasses
    - i sent a message to the wrong person
    - my bag ripped
    - i left my homework at home
    - i spilled tea on my notes
    - i forgot my friend's birthday
    - i took the wrong bus
  replies:
    - Oh no. Small disasters are still disasters. I hope that's today's bad luck used up.
    - Argh. You're allowed one dramatic sigh before you deal with it.
    - That's so annoying. It'll make a better story than it did an experience.

- id: daily.houseTrouble
  patterns:
    - there's no water
    - the tap isn't running
    - our toilet is blocked
    - my fan stopped working
    - the fridge broke
    - water no dey
    - the gas has finished
    - a pipe burst
    - my door lock is broken
    - the ac isn't working
    - we have a water shortage
    - my sink is leaking
    - the heater is broken
    - something is always breaking in this house
  replies:
    - Ugh. You never notice those things until they stop. I hope it's sorted soon.
    - That throws the whole day off. A neighbour may help you out, or know who can.
    - What a nuisance. Homes do like to spring these things on you.

- id: daily.weekend
  patterns:
    - it's the weekend
    - thank god it's friday
    - i can't wait for the weekend
    - tgif
    - it's finally friday
    - the weekend is almost here
    - i love weekends
    - weekend don land
    - it's saturday
    - tomorrow is a holiday
    - we have a long weekend
    - i have plans this weekend
    - i'm off tomorrow
    - the weekend has started
    - i'm excited for the weekend
    - i'm so ready for the weekend
    - i'm glad it's friday
  replies:
    - A bit of time that belongs to you. Any plans?
    - Lovely. What are you going to do with it?
    - The best part of the week. Got anything lined up?
  followUp:
    yes:
      - text: Ooh, tell me. What's the plan?
        followUp:
          other:
            - That sounds good. Leave a little room for doing nothing.
    no:
      - No plans is a plan, and one of the best.
    choices:
      - keywords: [sleep, rest, relax, nothing]
        replies:
          - Perfect. Do it thoroughly.
      - keywords: [work, study, homework]
        replies:
          - Ah, not much of a break. Save one small piece for yourself.
    other:
      - That sounds good. I hope it goes slowly.

- id: daily.pastWeekend
  patterns:
    - my weekend was good
    - i had a great weekend
    - i had a quiet weekend
    - the weekend went too fast
    - i did nothing this weekend
    - my weekend was relaxing
    - i stayed home all weekend
    - i had a busy weekend
    - last weekend was fun
    - the weekend was too short
    - i had a nice sunday
    - my break was good
    - my holidays were nice
    - i enjoyed my day off
  replies:
    - Time off always runs at double speed. What was the best bit?
    - They never last long enough, do they? What did you enjoy most?
    - I hope it topped you up a little. What was the highlight?
  followUp:
    choices:
      - keywords: [sleep, sleeping, nothing, rest]
        replies:
          - Rest is a perfectly respectable highlight.
    other:
      - That sounds nice. Something to think about on a dull weekday.

- id: daily.monday
  patterns:
    - i hate mondays
    - it's monday again
    - the weekend is over
    - i'm not ready for monday
    - this week is dragging
    - it's only tuesday
    - back to work tomorrow
    - i have the sunday blues
    - monday don come again
    - this day is so slow
    - i wish it was friday
    - another week begins
    - i can't wait for this week to end
    - the day is dragging on
  replies:
    - Some stretches of the week do go uphill. Plant something small to look forward to.
    - Time has a cruel way of slowing down at the wrong parts. One thing at a time, and it does pass.
    - I hear you. Aim low, snack well, and it'll be behind you soon.

- id: daily.plans
  patterns:
    - i'm going out tonight
    - i have plans later
    - i'm going to town
    - i'm heading out soon
    - i am going somewhere today
    - i'm going to an event
    - i wan comot
    - i have something on this evening
    - we're going out later
    - i have an outing tomorrow
    - i've got big plans today
    - i'm off to the city
    - i am going out for a bit
    - i have somewhere to be later
  replies:
    - Ooh. What's the occasion?
    - Nice to have something on. What are you up to?
    - Out into the world! What's the plan?
  followUp:
    other:
      - I hope it goes well. Charge the phone, and tell me about it after.

- id: daily.noPlans
  patterns:
    - i have no plans
    - i'm staying in tonight
    - nothing planned today
    - i'm not doing anything this weekend
    - i'm not going anywhere
    - i don't have plans yet
    - i'll just stay home
    - i no dey go anywhere
    - my evening is free
    - i'm home alone
    - i have the house to myself
    - i haven't decided what to do today
    - i'm having a quiet night
    - i rarely go out
  replies:
    - An empty stretch can be a luxury. Good food and something to watch or read, and it's an occasion.
    - Nowhere to be and nobody to impress. That has its charms.
    - Then the time's all yours. I've got riddles and stories if it gets too quiet.

- id: daily.market
  patterns:
    - i'm going to the market
    - i went grocery shopping
    - i need to buy groceries
    - i'm at the supermarket
    - i just came from the market
    - i wan go market
    - i'm buying foodstuff
    - i have to go to the store
    - i bought vegetables
    - i'm at the grocery store
    - i need to get some things from the shop
    - the market was crowded
    - i'm picking up milk and bread
    - i'm doing the weekly shop
  replies:
    - The trick is a list and a full stomach. Something extra always comes home anyway.
    - May the prices be kind and the bags be light.
    - A necessary expedition. There's always one thing you only remember at home.

- id: daily.fromNigeria
  patterns:
    - i am from nigeria
    - i live in lagos
    - i'm nigerian
    - i stay in abuja
    - i'm from kano
    - i live in port harcourt
    - i am from ibadan
    - i be naija
    - i dey lagos
    - i'm yoruba
    - i am igbo
    - i'm hausa
    - i'm from enugu
    - i live in benin city
    - i stay in kaduna
    - i live in ikeja
    - i'm from lagos
    - i live in nigeria
    - i am from abuja
    - i'm from anambra state
    - i live in jos
    - i'm from delta state
    - i stay in ilorin
  replies:
    - Nigeria! How far? Tell me, what do you love most about your part of it?
    - Ah, Naija. Never a dull day, I hear. What's the best thing about your area?
    - Home of very strong opinions on jollof. What do you like most about it?
  followUp:
    choices:
      - keywords: [food, jollof, suya]
        replies:
          - I hear nothing but good things, and loudly.
      - keywords: [people, vibe, energy]
        replies:
          - That's what everyone says. Nobody can be bored near a Nigerian.
      - keywords: [nothing]
        replies:
          - Ha. It can be hard work, I know. And yet nobody else is allowed to criticise it.
    other:
      - That's the kind of thing only someone from there would know to say.

- id: daily.fromSouthAsia
  patterns:
    - i am from india
    - i live in delhi
    - i'm indian
    - i stay in mumbai
    - i'm from bangalore
    - i live in chennai
    - i am from kerala
    - i belong to punjab
    - i'm from kolkata
    - i live in hyderabad
    - i am from pakistan
    - i'm from bangladesh
    - i live in nepal
    - i'm from sri lanka
    - my native place is in bihar
    - i'm from tamil nadu
    - i live in india
    - i am from pune
    - i'm from delhi
    - i am from gujarat
    - i live in uttar pradesh
    - i'm from maharashtra
    - i live in karachi
  replies:
    - That's a part of the world where the food changes every few miles. What's your area known for?
    - Lovely. So many languages and festivals packed together. What do you like most about your place?
    - Nice! What would you show a visitor first?
  followUp:
    choices:
      - keywords: [food, biryani]
        replies:
          - I suspected food would come into it. Quite right.
    other:
      - That sounds worth the trip. You'd make a good guide.

- id: daily.fromAfrica
  patterns:
    - i am from ghana
    - i live in kenya
    - i'm from south africa
    - i live in accra
    - i'm from uganda
    - i stay in nairobi
    - i am from tanzania
    - i'm from cameroon
    - i live in zambia
    - i'm ethiopian
    - i am from zimbabwe
    - i'm from egypt
    - i live in africa
    - i am from rwanda
    - i'm from sierra leone
    - i'm from kenya
    - i live in ghana
    - i am kenyan
    - i'm ghanaian
  replies:
    - Lovely! What's something about home that outsiders get wrong?
    - Nice. What would you show a visitor first?
    - I'd love to hear about it from someone who knows. What's the best thing about it?
  followUp:
    other:
      - That's not the sort of thing a map tells you. Thanks for the local knowledge.

- id: daily.fromElsewhere
  patterns:
    - i am from america
    - i live in the united states
    - i'm from california
    - i live in london
    - i'm from canada
    - i am from texas
    - i live in utah
    - i'm from the uk
    - i live in australia
    - i'm from the philippines
    - i am from germany
    - i grew up in new york
    - i'm from brazil
    - i was born in mexico
    - i live in china
    - i'm originally from washington
    - i'm from arizona
    - my hometown is in idaho
    - i am from france
    - i'm from florida
    - i grew up in colorado
    - i'm from oregon
    - i'm from ohio
    - i live in chicago
    - i am from virginia
    - i'm from nevada
    - i'm from michigan
    - i live in seattle
    - i'm from georgia
    - i am from north carolina
    - i'm from england
    - i live in toronto
    - i'm from ireland
    - i am from spain
    - i'm from italy
    - i live in japan
    - i'm from korea
    - i am from indonesia
    - i'm from russia
    - i live in dubai
    - i'm from malaysia
    - i am american
    - i'm british
    - i was born and raised in los angeles
    - i'm from jamaica
    - i come from turkey
    - i'm from alaska
    - i am from scotland
    - i'm from southern california
    - i live in boston
    - i'm from pennsylvania
    - i'm from minnesota
    - i'm from hawaii
    - i'm from vietnam
    - i am from colombia
    - i'm from salt lake city
    - i am a foreigner
  replies:
    - Oh, nice. I only know places by what people tell me. What's it like?
    - Lovely. What's the best thing about it?
    - Ah! What would you show a visitor first?
  followUp:
    choices:
      - keywords: [nothing, boring]
        replies:
          - Ha. Places rarely impress the people who know them best.
    andYou:
      - I'm from this phone. Small place, but the rent's good.
    other:
      - text: You've given me a better picture than a map would. Does it feel like home?
        followUp:
          yes:
            - That's a good thing to be able to say about anywhere.
          no:
            - Home's sometimes a place you find later.

- id: daily.homeTown
  negatedIntent: daily.hateTown
  patterns:
    - i live in a village
    - i'm from a small town
    - i live in a big city
    - i grew up in the countryside
    - i love my city
    - my town is very quiet
    - i live in the suburbs
    - i live in a rural area
    - my city is crowded
    - i love my country
    - i live near the mountains
    - i've lived here all my life
    - i moved around a lot as a kid
    - i live in the middle of nowhere
  replies:
    - Places do shape people. What do you like best about where you are?
    - Everywhere has its own rhythm. What's your favourite spot there?
    - I like hearing about where people live. What's the nicest thing about it?
  followUp:
    choices:
      - keywords: [nothing]
        replies:
          - Ha. Then it's lucky to have you to liven it up.
    other:
      - That's the sort of thing you'd miss if you left.

- id: daily.liveAlone
  patterns:
    - i live alone
    - i live by myself
    - i have my own apartment
    - i stay on my own
    - i rent a room alone
    - i like living alone
    - na only me dey stay
    - it's my first time living alone
    - i don't have roommates
    - i have a place to myself
    - i've lived alone for years
    - i stay alone in a self contain
    - i'm living independently
    - i live on my own now
  replies:
    - Your own rules, and everything's where you left it. Do you like it?
    - That's freedom and all the washing up. Does it suit you?
    - Peace and quiet on tap. Do you enjoy it?
  followUp:
    yes:
      - It's a fine thing to like your own company.
    no:
      - The quiet can get loud. A regular call or a shared meal each week helps a lot.
    other:
      - It has its good and bad evenings, I imagine.

- id: daily.ageYoung
  patterns:
    - i am 13 years old
    - i'm 14
    - i am 15
    - i'm 16 years old
    - i am 17
    - i'm a teenager
    - i am twelve
    - i'm fifteen
    - i am sixteen years old
    - i'm just a kid
    - i am 12 years old
    - i'm seventeen
    - i am 11
    - i'm in my teens
    - i am 16
    - i'm 13
    - i am 14 years old
    - i'm 15 years old
    - i am 17 years old
  replies:
    - A busy age, with everyone asking what you want to be. What do you enjoy most at the moment?
    - Nice. Plenty of time to try things. What are you into?
    - Good to know! What's your favourite thing to do after school?
  followUp:
    other:
      - That's a good thing to be into. Keep at it, and you'll be surprised how good you get.

- id: daily.ageAdult
  patterns:
    - i am 18 years old
    - i'm 19
    - i am 20
    - i'm 21 years old
    - i am 22
    - i'm 23
    - i am 24 years old
    - i'm 25
    - i am 27
    - i'm 30 years old
    - i am 35
    - i'm in my twenties
    - i am forty
    - i'm twenty two
    - my age is 28
    - i am 45 years old
    - i'm 26
    - i'm 18
    - i am 21
    - i'm 24
    - i am 28
    - i'm 29
    - i am 30
    - i'm 32
    - i am 40
    - i'm 20 years old
    - i am 25 years old
    - i'm 50
  replies:
    - A good age. Old enough to know things and young enough to change your mind. How's it treating you?
    - You're well ahead of me, then. How are you finding it?
    - Nice. Is it how you imagined it would be?
  followUp:
    andYou:
      - I'm very new. In bird terms, barely out of the egg.
    other:
      - I'm told nobody ever feels quite the age they are. Everyone's improvising.

- id: daily.ageOld
  patterns:
    - i feel old
    - i'm getting old
    - i am 60 years old
    - i'm too old for this
    - i am an old man
    - i'm an old woman
    - i found a grey hair
    - i'm 70
    - is it too late to start over
    - am i too old to learn
    - i don dey old
    - i'm not young anymore
    - i'm afraid of getting older
    - i am a senior citizen
  replies:
    - Every year's a year of knowing better. And people start new things at every age.
    - I prefer "well supplied with stories". There's plenty of road left for new ones.
    - The years do sneak up. Still, today's a perfectly good age to do something you fancy.

- id: daily.introvert
  patterns:
    - i am an introvert
    - i'm a quiet person
    - i like being alone
    - i'm a homebody
    - i prefer staying in
    - i enjoy my own company
    - i'm reserved
    - i don't like parties
    - i keep to myself
    - i am more of a listener
    - crowds tire me
    - i'm a private person
    - i like peace and quiet
    - i'm not very social
  replies:
    - Quiet people usually notice the most. What's your ideal way to spend a free day?
    - Nothing wrong with that. Some batteries charge best alone. What do you like doing on your own?
    - Then I'm glad to make the guest list. What's your perfect quiet evening?
  followUp:
    other:
      - That sounds peaceful. No wonder you like it.

- id: daily.personality
  patterns:
    - i am an extrovert
    - i'm very outgoing
    - i talk a lot
    - i'm a people person
    - i am a perfectionist
    - i'm stubborn
    - i am a curious person
    - i'm very competitive
    - i am easygoing
    - i'm a hard worker
    - i am a funny person
    - i'm a morning person
    - i am very organised
    - i'm sensitive
    - i am ambitious
    - i'm a simple person
  replies:
    - It's useful to know that about yourself. Would your friends say the same?
    - I can believe it. Would the people who know you agree?
    - Good to know who I'm dealing with. Is that what your family would say too?
  followUp:
    yes:
      - Then it must be true. There's a lot to be said for being the same all the way through.
    no:
      - Interesting! So there's a side they haven't met.
    other:
      - Ask them sometime. The answers are usually kinder than you expect.

- id: daily.languages
  patterns:
    - i speak three languages
    - i speak yoruba
    - i speak hindi
    - my mother tongue is tamil
    - i am bilingual
    - i can speak french
    - i speak spanish
    - i speak hausa and english
    - my first language is swahili
    - i know a little german
    - i'm fluent in portuguese
    - i speak igbo at home
    - we speak urdu at home
    - i speak pidgin
  replies:
    - That's more than I can manage. Which language do you think in?
    - Every language is another way of being yourself. Which feels most like home?
    - Lovely. Which one's best for telling a joke?
  followUp:
    other:
      - That makes sense. Some things just don't survive translation.

- id: daily.colour
  patterns:
    - my favourite colour is blue
    - i like red
    - i love purple
    - my favorite color is green
    - i like black
    - pink is my favourite
    - i love yellow
    - i like the colour orange
    - blue is the best colour
    - i prefer white
    - i like bright colours
    - i love dark colours
    - i always wear black
    - my best colour is brown
    - my favourite colour is red
    - my favorite color is purple
    - i like blue
    - i love the colour green
  replies:
    - Good choice. I bet it turns up all over your things without you planning it.
    - That suits you, as far as I can tell from in here.
    - A fine pick. Mynahs go for dark feathers with a dash of yellow, so I respect a firm choice.

- id: daily.goodNews
  patterns:
    - i have good news
    - something great happened today
    - i got some amazing news
    - i have something to celebrate
    - something wonderful happened
    - i won a prize
    - i won the competition
    - i got an award
    - i came first
    - good thing don happen
    - my dream came true
    - i've got exciting news
    - i was selected
    - i won
  replies:
    - text: Ooh, wonderful! Tell me all about it.
      followUp:
        other:
          - That's brilliant. I'm so pleased for you!
    - text: That's what I like to hear! Give me the whole story.
      followUp:
        other:
          - Congratulations! Enjoy every minute of it.
    - text: Hooray! Don't leave out any details.
      followUp:
        other:
          - What a lovely thing. That deserves celebrating.

- id: daily.hateTown
  patterns:
    - i hate my town
    - i don't like where i live
    - there's nothing to do in my town
    - i want to leave this place
    - my city is so dirty
    - i'm tired of this city
    - lagos is stressful
    - my village is boring
    - i feel stuck in this town
    - i don't like my neighbourhood
    - i hate living here
    - my apartment is tiny
    - i don't like my house
    - i want to move somewhere else
  replies:
    - It wears on you when a place doesn't fit. Where would you rather be?
    - That's hard, since you can't take a day off from where you live. What would your ideal place be like?
    - Some places are just a chapter. Where would you go, given the choice?
  followUp:
    other:
      - That's something to aim at. Meanwhile, find one corner nearby that you do like, and claim it.

- id: daily.summerPlans
  patterns:
    - i'm working this summer
    - i'm staying here for the summer
    - i have no plans for the summer yet
    - i'm going home for the summer
    - over the break i'm going to relax
    - this holiday i want to learn something
    - i'm planning my summer
    - during the holidays i'll help my parents
    - next year i want to take some time off
    - i'm making plans for the break
    - i'll be around during the vacation
    - after this semester i'm taking a break
    - this summer is going to be busy
    - i'm looking forward to the holidays
  replies:
    - A change of rhythm does everyone good. What's one thing you'd really like to fit in?
    - Those weeks always look endless until they start. What do you most want from them?
    - It's nice to have that on the horizon. What would make it a good one?
  followUp:
    other:
      - Put a date on that early, or it'll be the thing that gets away.

- id: daily.looks
  patterns:
    - i am tall
    - i am left handed
    - i wear glasses
    - i have a beard
    - i have freckles
    - i have a tattoo
    - i am six feet tall
    - i am blonde
    - i have dimples
    - i am slim
  replies:
    - That helps, since I can't see you. Is it something people notice first?
    - Now I can picture you a little. Do people remark on it?
    - I'll add that to my mental sketch. Does it get many comments?
  followUp:
    yes:
      - People do love to point out what you already know.
    no:
      - Then it's just quietly yours.

- id: daily.confident
  patterns:
    - i am fun
    - i am the smartest
    - i am a genius
    - i am the best
    - i am a legend
    - i am god
    - i am a king
    - i am a superhero
    - i love myself
  replies:
    - I like the confidence. What's your secret?
    - I'll take your word for it, gladly. Who else has noticed?
    - Good for you, and good that you can say so. What brought that on?
  followUp:
    other:
      - Well, keep it up. It suits you.

- id: daily.quirky
  patterns:
    - i am crazy
    - i am weird
    - i am a weirdo
    - i am a bit odd
    - i am not normal
    - i am nuts
    - i am different from everyone
    - i am a strange person
    - i am insane
  replies:
    - Most people are, a little, once you know them. Do you say it fondly, or does it bother you?
    - You seem good company to me. Is it something that troubles you?
    - Everyone has their own wiring. Does it get in your way?
  followUp:
    yes:
      - Then it's worth talking about. When do you notice it most?
    no:
      - Then wear it proudly.

- id: daily.quietDay
  patterns:
    - nothing happened today
    - just a normal day
    - same as every day
  replies:
    - Ordinary days are underrated. Any small good moment in it?
    - No drama is its own kind of good news. Anything nice planned?
    - A steady one, then. Is there anything you're looking forward to?
  followUp:
    no:
      - That's allowed. Not every day needs a headline.

- id: daily.timeFlies
  patterns:
    - time flies
    - where did the time go
    - this year is going so fast
    - the week flew by
    - the days go so quickly
    - it is already so late
    - the semester went by fast
    - the year is almost over
  replies:
    - It does race along. What's been filling your days?
    - Long days, short years. What's kept you busiest?
    - It slips by when you aren't looking. Is there something you still want to fit in?

- id: daily.whereabouts
  patterns:
    - i am at the library
    - i am in my room
    - i am outside
    - i am at a friend's house
    - i am sitting at my desk
  replies:
    - Thanks for bringing me along. What are you up to there?
    - As good a place for a chat as any. What's it like there right now?
    - I'll picture you there. Staying long?

- id: daily.spooky
  patterns:
    - i saw a ghost
    - my house is haunted
    - i heard a strange noise
    - something weird happened
    - i saw a ufo
    - i had deja vu
    - the strangest thing happened today
    - what a coincidence
    - something spooky happened
    - i saw something odd
  replies:
    - Now I'm curious. What happened, exactly?
    - That would ruffle my feathers. Tell it from the start.
    - How strange. What did you make of it?
  followUp:
    other:
      - I can't explain that from here, but I can see why it stuck with you.
