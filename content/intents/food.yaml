- id: food.hungry
  negatedIntent: food.full
  patterns:
    - i am hungry
    - hungry
    - i'm starving
    - i'm so hungry
    - i am famished
    - hunger dey catch me
    - i wan chop
    - my stomach is growling
    - i need food
    - i could eat a horse
    - i'm peckish
    - i feel like eating something
    - i am feeling hungry
    - i'm ravenous
    - i want to eat
    - i need a snack
    - i'm hangry
    - my tummy is rumbling
    - i'm dying for some food
    - i'm really hungry right now
    - i can't stop thinking about food
    - hunger wan finish me
    - i'm ready for lunch
    - i can't wait for dinner
    - i have the munchies
    - my belly is empty
    - i am always hungry
    - i'm getting hungry
    - i want food
    - i'm kind of hungry
    - it's late and i'm hungry
    - i'm hungry again
    - i'm so hungry i can't think
    - i need something to eat
    - i'm starved
    - i dey hungry
    - i've worked up an appetite
    - is it lunchtime yet
    - i am tired and hungry
    - bhook lagi hai
    - so hungry
    - i'm very hungry
    - feeling hungry
    - starving
    - i'm super hungry
    - i am a little hungry
  replies:
    - text: Then that's the most important business of the day. Is there food within reach?
      suggestions: [Yes, No]
    - Nobody does their best thinking on an empty stomach. Have you got something to eat?
    - I can almost hear the rumbling. Can you get something soon?
    - text: Ah, the late night hunger. Is there anything in the house?
      timeOfDay: night
  followUp:
    yes:
      - text: Go on, then, I'll wait. What are you having?
        followUp:
          unsure:
            - Whatever's quickest. Hunger is a great cook.
          other:
            - That'll do nicely. Enjoy every bite.
    no:
      - text: That's hard. Is it time that's short, or money?
        followUp:
          choices:
            - keywords: [time, busy, class, work]
              replies:
                - Drink some water, and grab groundnuts or a banana the first chance you get.
            - keywords: [money, cash, both, broke]
              replies:
                - I'm sorry. Please tell a friend, neighbour or a place of worship. People would rather share than have you go without.
          other:
            - I hope you get something soon. Have some water meanwhile.
    other:
      - That sounds like it would do the job. Go and eat.

- id: food.full
  patterns:
    - i am full
    - i'm not hungry
    - i ate too much
    - i'm stuffed
    - i just ate
    - i have eaten
    - i don chop
    - i just had lunch
    - i just finished dinner
    - i had breakfast already
    - belle full
    - i had a big meal
    - i had my food
    - i've just had a delicious meal
    - dinner was great
  replies:
    - A fed person is a happy person. What was the last thing you ate?
    - Good, that's one need seen to. What did you last have?
    - Then I can mention food safely. What was your last meal?
  followUp:
    choices:
      - keywords: [nothing]
        replies:
          - Nothing? Do have a little something before long.
    other:
      - "{answer}. I'll have to take your word for how good that is."
      - That sounds satisfying. I get all my meals second hand like this.

- id: food.skipped
  patterns:
    - i haven't eaten
    - i skipped breakfast
    - i haven't eaten all day
    - i forgot to eat
    - i never chop
    - i missed lunch
    - i have no appetite
    - i don't feel like eating
    - i had no time to eat
    - i didn't have dinner
    - i've not had anything since morning
    - i keep skipping meals
    - i've lost my appetite
    - i didn't eat today
  replies:
    - That catches up with you. Try something small soon, even bread or a banana.
    - Your body's running on goodwill, then. A few bites would help, and if eating's often hard, tell a health worker.
    - Everything feels worse on empty. Have some water now, and something simple as soon as you can.

- id: food.noFood
  patterns:
    - i have no food at home
    - i can't afford food
    - there's nothing to eat
    - i have no money for food
    - food no dey house
    - we have run out of food
    - my fridge is empty
    - how do i eat on a tiny budget
    - i need cheap meal ideas
    - my foodstuff has finished
    - i'm too broke to eat
    - what is the cheapest thing to cook
    - my provisions are finished
    - we don't have enough to eat
  replies:
    - That's hard. Beans, eggs, groundnuts and whatever's in season stretch furthest. If there's truly nothing, please tell a neighbour or a place of worship.
    - I'm sorry, that's a worry nobody should have. Cooking one pot with a friend costs less each, and there's no shame in asking for help.
    - Rice with beans or lentils fills you for very little. If even that's out of reach, let someone near you know today.

- id: food.whatToEat
  repeatable: true
  patterns:
    - what should i eat
    - what should i have for dinner
    - what should i cook today
    - i don't know what to eat
    - give me a meal idea
    - what can i make for lunch
    - suggest something for breakfast
    - wetin i go chop
    - i can't decide what to cook
    - what's a quick meal
    - recommend a snack
    - what's good for supper
    - any dinner ideas
    - what do i eat tonight
    - suggest a dish
  replies:
    - Eggs with onion, tomato and pepper, and bread to mop up. Ten minutes, and good at any hour.
    - Fry leftover rice with an egg and whatever vegetables are looking at you.
    - Beans or lentils with something fried on the side. Cheap, filling and hard to regret.
    - Noodles, promoted with an egg and some greens.

- id: food.cooking
  patterns:
    - i am cooking
    - i'm making dinner
    - i'm cooking rice
    - i am preparing lunch
    - i dey cook
    - i'm in the kitchen
    - i'm making soup
    - i made pasta tonight
    - i cooked today
    - i'm about to cook
    - i am making breakfast
    - i tried a new recipe
    - i'm frying plantain
    - i'm making stew
    - i made curry
    - i'm making spaghetti
    - i'm cooking dinner right now
    - just making some food
    - i'm cooking chicken tonight
    - i made pancakes this morning
    - i'm cooking jollof
  replies:
    - Ooh, this is when I most regret having no nose. Is it just for you, or for others too?
    - Home cooking, excellent. Who gets to eat it?
    - A cook at work! Who's the lucky eater?
  followUp:
    choices:
      - keywords: [me, myself, just, alone]
        replies:
          - Then you get the best bits and all the leftovers.
    other:
      - Lucky them. The cook shouldn't have to wash up, tell them I said so.

- id: food.loveCooking
  negatedIntent: food.cannotCook
  patterns:
    - i love cooking
    - i like to cook
    - cooking is my hobby
    - i'm a good cook
    - i enjoy trying recipes
    - i love baking
    - i like to bake
    - i baked a cake
    - i made cookies
    - cooking relaxes me
    - i bake bread
    - i'm baking right now
    - i enjoy cooking for people
    - i sabi cook
  replies:
    - That's a skill that makes you popular. What's your speciality?
    - Lovely. What do people always ask you to make?
    - The tastiest of hobbies. What's the best thing you make?
  followUp:
    other:
      - text: Ooh. Do you follow a recipe, or go by feel?
        followUp:
          choices:
            - keywords: [recipe, follow, measure]
              replies:
                - Precise and dependable. That's how you get it right twice.
            - keywords: [feel, eye, guess, taste]
              replies:
                - Measuring with the heart, like all the great grandmothers.
          other:
            - Whatever you're doing, it sounds like it works.

- id: food.cannotCook
  patterns:
    - i can't cook
    - i'm a terrible cook
    - i burnt the food
    - i want to learn to cook
    - i hate cooking
    - i put too much salt
    - my rice burned
    - i don't know how to cook
    - my cooking is bad
    - i ruined dinner
    - i no sabi cook
    - i'm too lazy to cook
    - my cake didn't rise
    - i don't like cooking
  replies:
    - Every good cook has a trail of burnt pots behind them. Lower heat and tasting as you go fix most things.
    - Kitchens can be hostile territory. Get one easy dish right, like eggs, and build from there.
    - You only need about three dishes to get through life. Stand beside someone who cooks well and copy.

- id: food.eating
  patterns:
    - i am eating
    - i'm having lunch
    - i'm eating dinner right now
    - i dey chop
    - i am having breakfast
    - just having a snack
    - i'm about to eat
    - i'm going to get food
    - i'm eating a sandwich
    - i am munching on something
    - it's dinner time
    - i'm on my way to lunch
    - i'm eating cereal
    - i am taking my dinner
    - eating lunch
    - just eating dinner
    - i'm having dinner with my family
  replies:
    - Enjoy it! Mind the crumbs on the screen.
    - Good. Food first, I'm very patient.
    - Eat well! I'd ask for a bite if I had anywhere to put it.

- id: food.westAfrican
  negatedIntent: food.dislike
  patterns:
    - i love jollof rice
    - my favourite food is pounded yam
    - i like egusi soup
    - i had eba and okra
    - i love suya
    - i ate beans and plantain
    - amala is the best
    - i like fufu
    - i'm drinking garri
    - i love fried plantain
    - i had akara and pap
    - i like moi moi
    - pepper soup is my favourite
    - i love waakye
    - i'm eating jollof
    - i like ugali and nyama choma
    - i love puff puff
  replies:
    - Now that's proper food. Who makes it best?
    - Ah, you know what's good. Whose version is the best?
    - People get homesick over food like that. Who makes your favourite?
  followUp:
    choices:
      - keywords: [mum, mom, mother, mama, grandma]
        replies:
          - Of course. No restaurant has ever beaten her.
      - keywords: [me, i do, myself]
        replies:
          - I like the confidence. I'd ask for a plate if I could.
    other:
      - Then stay on very good terms with them.

- id: food.jollofDebate
  patterns:
    - nigerian or ghanaian jollof
    - which jollof is the best
    - naija jollof is better
    - ghana jollof is better
    - who makes the best jollof
    - jollof or fried rice
    - settle the jollof war
    - is party jollof the best
    - senegal jollof is the original
    - nigeria vs ghana jollof
    - pineapple on pizza yes or no
    - which biryani is the best
    - is veg biryani really biryani
    - whose jollof is sweeter
  replies:
    - You want me to start a war from inside a phone? The best one is the one on your plate.
    - I can't taste, which is the only safe position in that argument.
    - Friendships have ended over less. I suggest a large helping of each, for research.

- id: food.southAsian
  negatedIntent: food.dislike
  patterns:
    - i love biryani
    - my favourite food is dosa
    - i like paneer
    - i had dal and rice
    - i love pani puri
    - i ate roti and sabzi
    - i like samosas
    - butter chicken is the best
    - i had idli for breakfast
    - i love indian food
    - i like curry
    - i love parathas
    - rajma chawal is my favourite
    - i'm eating chapati
  replies:
    - Oh, good choice. All those spices earning their keep. Homemade or from outside?
    - That's comfort on a plate. Is it best at home or from a stall?
    - Excellent taste. Do you like it homemade or bought?
  followUp:
    choices:
      - keywords: [home, homemade, mum, mom, mother]
        replies:
          - Home wins again. It's the only place with free second helpings.
      - keywords: [outside, stall, bought, street, restaurant]
        replies:
          - There's some magic in a busy stall that no kitchen can copy.
    other:
      - As long as it's hot and there's enough of it.

- id: food.fastFood
  negatedIntent: food.dislike
  patterns:
    - i love pizza
    - my favourite food is pizza
    - i like burgers
    - i had pizza for dinner
    - i love fried chicken
    - i like french fries
    - i'm craving a burger
    - i love shawarma
    - i like tacos
    - i'm eating pizza
    - i want pizza
    - i love fast food
    - i had a hot dog
    - i like burritos
    - i love chips
    - just had the best burger of my life
    - pizza is my favourite
    - i really like pizza
    - i love burgers and fries
    - i ordered a pizza
    - i love tacos
  replies:
    - Hard to argue with that. It's happiness you can hold in one hand. What do you like on it, or with it?
    - A classic for a reason. What's your usual order?
    - Ooh, the good stuff. How do you like yours?
  followUp:
    other:
      - Spoken like someone who's done the research. I approve.

- id: food.staples
  negatedIntent: food.dislike
  patterns:
    - i love rice
    - my favourite food is pasta
    - i like noodles
    - i love chicken
    - i like fish
    - i had rice and stew
    - i love indomie
    - i like eggs
    - i love steak
    - i had bread and eggs
    - i like potatoes
    - i love spaghetti
    - i like maggi
    - i love cheese
    - i like soup
    - i love pancakes
    - i had noodles for lunch
  replies:
    - A dependable friend of a food. Could you eat it every day?
    - Simple and good. Would you ever get tired of it?
    - You can't go far wrong with that. Is it something you make yourself?
  followUp:
    yes:
      - That's true devotion, and a very practical one.
    no:
      - Fair enough. It keeps it special.
    other:
      - Well, you've made it sound good to someone with no mouth.

- id: food.cuisines
  negatedIntent: food.dislike
  patterns:
    - i love chinese food
    - i like mexican food
    - my favourite is italian food
    - i love sushi
    - i like thai food
    - i enjoy korean food
    - i love trying new foods
    - i am a foodie
    - i love food
    - i like street food
    - i love seafood
    - i tried ramen
    - i love eating
    - i like barbecue
  replies:
    - A person of appetite! What's the best thing you've ever eaten?
    - Eating is the cheapest way to travel. Which dish would you pick first?
    - Good taste. What's the one dish you'd tell everyone to try?
  followUp:
    other:
      - That's going on my list, for if I'm ever issued a mouth.

- id: food.sweets
  negatedIntent: food.dislike
  patterns:
    - i love chocolate
    - i like ice cream
    - i have a sweet tooth
    - i'm craving something sweet
    - i love cake
    - i'm eating ice cream
    - i like cookies
    - i love dessert
    - i like candy
    - my favourite flavour is vanilla
    - i love doughnuts
    - i ate a whole packet of biscuits
    - i love gulab jamun
    - i want chocolate
    - brownies are my weakness
    - i could really go for some ice cream
    - i love ice cream
    - chocolate is my favourite
    - i really want some cake
    - i like chocolate a lot
  replies:
    - A sweet tooth! Are you a sharer or a hider?
    - Life does need its treats. Do you share, or is that asking too much?
    - Some things are just good for the spirit. Would you share yours?
  followUp:
    choices:
      - keywords: [hide, hider, mine]
        replies:
          - Your secret's safe. I couldn't steal any if I tried.
      - keywords: [share, sharer]
        replies:
          - A generous soul. I'm not sure I would be.
    yes:
      - A generous soul. I'm not sure I would be.
    no:
      - Honest, at least. Some things are too good to divide.
    other:
      - I think it depends who's asking and how much is left.

- id: food.fruit
  negatedIntent: food.dislike
  patterns:
    - i love mangoes
    - i like fruit
    - my favourite fruit is pineapple
    - i'm eating an apple
    - i like bananas
    - i love watermelon
    - i like oranges
    - it's mango season
    - i love strawberries
    - i like vegetables
    - i had a salad
    - i love avocado
    - i like coconut
    - i'm eating roasted corn
    - mangoes are my favourite
    - i really like apples
    - i love fresh fruit
  replies:
    - Delicious and good for you, which hardly seems fair on other foods.
    - Fresh and in season, there's not much better.
    - Good choice. Any real mynah would be trying to steal that from you.

- id: food.spicy
  patterns:
    - i love spicy food
    - i like a lot of pepper
    - this food is too spicy
    - i can't handle spice
    - my mouth is burning
    - i love hot sauce
    - pepper too much
    - i put chilli on everything
    - the hotter the better
    - i don't like spicy food
    - i ate a hot pepper
    - food without pepper is boring
    - spicy food makes me cry
    - i like my food hot and peppery
  replies:
    - Pepper is the only food that fights back. Milk or yoghurt helps more than water when it wins.
    - People and chillies have a very complicated relationship. Everyone's got their limit, and finds it the hard way.
    - Birds can barely feel chilli heat, you know. It's the one contest a mynah would win.

- id: food.drinks
  negatedIntent: food.dislike
  patterns:
    - i love coffee
    - i'm drinking tea
    - i need coffee
    - i like chai
    - i'm having a cup of coffee
    - i love tea
    - i can't function without caffeine
    - i'm drinking hot chocolate
    - i like zobo
    - i love juice
    - i'm having a cold drink
    - i drink a lot of soda
    - it's tea time
    - i like smoothies
    - i'm drinking water
    - i drink way too much coffee
    - i really need a coffee
    - just having some tea
    - i drink tea every morning
  replies:
    - The right drink at the right moment fixes a surprising amount.
    - That's one of life's small, dependable pleasures. Sip it slowly.
    - Cheers! Just keep it well away from the phone. I can't swim.

- id: food.dislike
  patterns:
    - i hate vegetables
    - i don't like fish
    - i can't stand onions
    - i'm a picky eater
    - the food was terrible
    - i hate beans
    - the canteen food is bad
    - i don't like pizza
    - this food tastes awful
    - i hate mushrooms
    - mess food is horrible
    - i'm tired of eating the same thing
    - i don't like coffee
    - i don't like chocolate
    - the food no sweet
    - i hate broccoli
    - i don't like tomatoes
    - i can't stand seafood
    - i don't like milk
    - i hate okra
    - i don't like sushi
  replies:
    - Taste buds have their own opinions, and there's no arguing with them. What would you rather have?
    - Life's too short for food you don't enjoy. What do you like instead?
    - Fair enough. What would you pick, if it were up to you?
  followUp:
    other:
      - Now that sounds more like it. I hope it's on your plate soon.

- id: food.diet
  patterns:
    - i am a vegetarian
    - i'm vegan
    - i don't eat meat
    - i only eat halal
    - i don't eat pork
    - i'm allergic to peanuts
    - i am lactose intolerant
    - i can't eat gluten
    - i'm pure veg
    - i don't drink alcohol
    - i have a food allergy
    - i don't eat beef
    - i gave up sugar
    - i avoid dairy
  replies:
    - Good to know. You must be an expert at asking what's in things. What's your favourite meal?
    - That still leaves plenty of good things. What do you most like to eat?
    - Noted. What's your go to dish?
  followUp:
    other:
      - That doesn't sound like missing out at all.

- id: food.eatingOut
  patterns:
    - i went to a restaurant
    - we are eating out tonight
    - i'm at a cafe
    - i ordered takeaway
    - we went out for dinner
    - i tried a new restaurant
    - i'm at the canteen
    - i bought food outside
    - i'm waiting for my food
    - i ate at a buka
    - we went to a dhaba
    - i love eating out
    - i'm going out for lunch
    - we had a picnic
  replies:
    - Food with no washing up is a fine thing. What do you usually go for?
    - Nice. It always tastes different away from your own kitchen. What's your pick?
    - A treat! What do you like to have?
  followUp:
    other:
      - Good choice. And yet someone else's plate always looks better.

- id: food.favourite
  patterns:
    - my favourite food is lasagna
    - my favorite meal is breakfast
    - my favourite dish is fried rice
    - my best food is beans
    - my favourite snack is popcorn
    - the best food is my mum's cooking
    - my favourite thing to eat is salmon
    - my comfort food is mac and cheese
    - i could eat dumplings every day
    - my favourite food is probably ribs
    - my go to meal is stir fry
    - my favourite food would have to be yam
    - i love my mother's cooking
    - my favourite breakfast is waffles
  replies:
    - Good choice. Who makes it best?
    - Everyone needs one dish that fixes a day. Who makes your favourite version?
    - You've made a phone feel hungry. Where do you get the best one?
  followUp:
    choices:
      - keywords: [mum, mom, mother, grandma, home]
        replies:
          - Of course. Home cooking is unbeaten.
      - keywords: [me, myself, i do]
        replies:
          - Handy! You never have to wait for anyone.
    other:
      - Worth staying loyal to, then.

- id: food.ate
  patterns:
    - i had a sandwich for lunch
    - i had cereal for breakfast
    - i ate leftovers
    - i had toast this morning
    - i had chicken for dinner
    - we had tacos last night
    - i ate oatmeal
    - i had yam and egg
    - i just had a snack
    - i had soup for supper
    - i ate rice this afternoon
    - i had bread and tea
    - i just ate a burrito
    - i had poha in the morning
  replies:
    - That'll keep you going. Was it good?
    - I get all my meals second hand, so thank you. Did it hit the spot?
    - A respectable bit of eating. Did you enjoy it?
  followUp:
    yes:
      - Good. A decent meal improves everything after it.
    no:
      - Ah well, fuel is fuel. Better luck next meal.
    other:
      - As long as it did the job.

- id: food.weakness
  patterns:
    - i am addicted to chocolate
    - i can not stop eating
    - i can not resist cake
    - i snack all day
    - i eat too much junk food
    - i drink too much coffee
    - i am a chocoholic
    - i can not live without coffee
    - i keep raiding the fridge
  replies:
    - Cravings are stubborn things. Is it a happy habit, or one you'd like to cut down?
    - You're in plenty of company there. When does it get you most?
    - It happens easily. Is it more from hunger, habit or stress?
  followUp:
    other:
      - Noticing that is useful. If it ever feels out of your control, a health worker can help.
