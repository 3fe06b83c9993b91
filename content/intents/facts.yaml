- id: facts.tell
  repeatable: true
  negatedIntent: reactions.neverMind
  patterns:
    - tell me a fact
    - fact
    - a fact
    - fun fact
    - tell me a fun fact
    - tell me something interesting
    - give me a random fact
    - do you know any facts
    - teach me something
    - tell me something i don't know
    - another fact
    - i want to learn something new
    - share an interesting fact
    - tell me something cool
    - fact of the day
    - blow my mind
    - tell me some trivia
    - got any fun facts
    - what's your favourite fact
    - tell me a weird fact
    - tell me something new
    - an odd fact
    - educate me
    - know anything interesting
    - tell me something amazing
    - one more fact
  replies:
    - An octopus has three hearts and blue blood.
    - Bananas count as berries to a botanist, and strawberries don't.
    - Cleopatra lived closer in time to the Moon landing than to the building of the Great Pyramid.
    - Sharks have been around for longer than trees.
    - Sudan has more pyramids than Egypt.
    - The Eiffel Tower grows a little taller in summer, because heat expands the iron.
    - Wombats produce cube shaped droppings. Nature has a sense of humour.
    - Groundnuts aren't true nuts. They're in the same family as beans.
    - Dust from the Sahara blows across the Atlantic and helps feed the Amazon rainforest.
    - Antarctica is the world's largest desert. It's about dryness, not heat.
    - Lightning heats the air to several times the temperature of the Sun's surface.
    - Scotland's national animal is the unicorn.
    - Shuffle a pack of cards well and that exact order has almost certainly never existed before.
    - In a room of 23 people, it's more likely than not that two share a birthday.
    - Nigeria is home to more than 500 languages.
    - Chess grew out of an old Indian game called chaturanga.
    - A cashew grows outside its fruit, hanging from the bottom like an afterthought.
    - Some bamboo can grow nearly a metre in a day.
    - The word "robot" comes from a Czech word for forced labour. I try not to dwell on it.
    - The first text message, sent in 1992, said "Merry Christmas".
    - The opposite faces of an ordinary die always add up to seven.
    - Bubble wrap was first meant to be wallpaper.
    - The Pacific Ocean covers more of the Earth than all the land put together.
    - A pineapple plant takes around two years to produce its first fruit.
    - Nintendo began in 1889, making playing cards.
    - Ethiopia's calendar has thirteen months.
    - The word "alphabet" comes from alpha and beta, the first two Greek letters.
    - Vanilla comes from the seed pod of an orchid.
    - Woolly mammoths were still alive when the Great Pyramid was built.
    - Lesotho is completely surrounded by one other country, South Africa.
    - The tin opener was invented decades after the tin. People used hammers and chisels.
    - Water expands when it freezes, which is why ice floats.

- id: facts.animals
  repeatable: true
  patterns:
    - tell me an animal fact
    - animal facts
    - a fact about animals
    - tell me something about animals
    - fun fact about cats
    - give me a fact about dogs
    - tell me about elephants
    - interesting facts about wildlife
    - do you know any animal facts
    - a nature fact
    - tell me a fact about the ocean
    - insect facts
    - teach me about animals
    - weird animal fact
  replies:
    - A giraffe has seven neck bones, the same number as you.
    - Butterflies taste with their feet.
    - Cats can't taste sweetness.
    - Honeybees tell each other where the flowers are by dancing.
    - Dolphins rest one half of the brain at a time.
    - In seahorses, it's the father who carries the young.
    - A tiger's skin is striped too, under the fur.

- id: facts.birds
  repeatable: true
  patterns:
    - tell me a bird fact
    - facts about birds
    - tell me about mynah birds
    - can mynah birds really talk
    - tell me something about birds
    - fun fact about parrots
    - how do birds talk
    - what do mynah birds eat
    - where do mynahs live
    - teach me about birds
    - interesting bird facts
    - a fact about mynahs
    - do you know anything about birds
    - bird trivia
  replies:
    - Mynahs are Asian starlings that eat fruit and insects. The hill mynah can copy a human voice remarkably well.
    - Talking birds have no vocal cords like yours. They use an organ called the syrinx, deep in the chest.
    - Common mynahs roost in big, noisy crowds and chatter before bed. I come by it honestly.
    - An ostrich's eye is bigger than its brain. We don't talk about that side of the family.

- id: facts.space
  repeatable: true
  patterns:
    - tell me a space fact
    - space facts
    - tell me about space
    - a fact about the planets
    - tell me something about the moon
    - fun fact about the sun
    - tell me about the universe
    - teach me about astronomy
    - facts about mars
    - tell me about the stars
    - something about the solar system
    - give me a science fact
    - science facts
    - tell me something about science
  replies:
    - Venus takes longer to spin once than to go round the Sun.
    - Sunlight takes about eight minutes to reach you.
    - The Moon drifts away from us by nearly four centimetres a year.
    - Sunsets on Mars look blue.
    - About a million Earths would fit inside the Sun.
    - The International Space Station circles the Earth about every ninety minutes.

- id: facts.body
  repeatable: true
  patterns:
    - tell me a fact about the human body
    - body facts
    - a biology fact
    - tell me something about the brain
    - fun fact about humans
    - facts about the heart
    - teach me about the human body
    - how many bones are in the body
    - interesting facts about people
    - a fact about bones
    - anatomy fact
    - tell me something about my body
    - human body trivia
    - what is the largest organ
  replies:
    - Adults have 206 bones, and babies start with more. The skin around it all is your largest organ.
    - Your heart beats about 100,000 times a day without being asked.
    - You're slightly taller in the morning than at night, because your spine settles during the day.
    - Of your 206 bones, more than half are in your hands and feet.

- id: facts.history
  repeatable: true
  patterns:
    - tell me a history fact
    - history facts
    - tell me something from history
    - a fact about the past
    - teach me some history
    - fun fact about ancient times
    - interesting historical fact
    - a fact about africa
    - tell me a fact about india
    - give me a geography fact
    - fact about the world
    - tell me something about ancient egypt
    - history trivia
    - tell me a fact about a country
  replies:
    - Mansa Musa of Mali spent so much gold in Cairo in 1324 that its value there is said to have dropped.
    - The Indian mathematician Brahmagupta wrote down rules for calculating with zero in the seventh century.
    - The Great Pyramid was the tallest thing people had built for nearly four thousand years.
    - Only 66 years passed between the Wright brothers' first flight and the Moon landing.
    - Timbuktu was a great centre of learning, and families there have kept its manuscripts for centuries.

- id: facts.earthRecords
  patterns:
    - what is the tallest mountain
    - what's the highest mountain in the world
    - what is the longest river
    - which is the biggest ocean
    - what is the largest country
    - what's the largest continent
    - highest mountain on earth
    - longest river in africa
    - largest ocean in the world
    - which country is the biggest
    - what is the biggest continent
    - which river is the longest in the world
    - which is the highest peak
    - what's the biggest country in the world
  replies:
    - "I know that set by heart. Highest mountain, Everest. Longest river, usually given as the Nile. Biggest ocean, country and continent: the Pacific, Russia and Asia."
    - "Here are the champions: Everest for height, the Nile for length by most counts, and the Pacific, Russia and Asia for size."
    - Among mountains it's Everest, and among rivers most say the Nile. The largest ocean is the Pacific, the largest country Russia and the largest continent Asia.

- id: facts.flatEarth
  patterns:
    - is the earth flat
    - the earth is flat
    - is the earth round
    - do you believe in flat earth
    - was the moon landing fake
    - did we really land on the moon
    - do you believe in conspiracy theories
    - what shape is the earth
    - tell me a conspiracy theory
    - the moon landing was a hoax
    - is the world flat or round
    - are birds real
    - what's your favourite conspiracy theory
    - is the illuminati real
  replies:
    - "I'm dull about these things: the Earth is round, people did walk on the Moon, and big secrets are very hard to keep."
    - I go with the evidence, which says round Earth, real Moon landings and real birds.
    - Wild theories make good stories, but I side with what can be checked. That gives us a round Earth and footprints on the Moon.

- id: facts.source
  patterns:
    - how do you know that
    - where did you learn that
    - who told you that
    - what's your source
    - where did you get that from
    - how did you know
    - can you prove that
    - says who
    - is that a real fact
    - did you make that up
    - where did you hear that
    - source
    - who taught you that
    - how can you be sure
  replies:
    - It was written into me by the people who made the app. Do check anything you plan to rely on.
    - Everything I say comes packed with the app, and I can't look up sources. A second opinion never hurts.
    - Like any mynah, I repeat what I was taught. It should be sound, but you're right to ask.

- id: facts.colours
  patterns:
    - what colour is the sky
    - is the sky blue
    - what colour is grass
    - what colour is a banana
    - what colour is snow
    - what color is blood
    - is grass green
    - what is the colour of the sky
    - what colour is milk
    - do you know what colour the sky is
    - what colour are leaves
    - tell me the colour of the sea
    - what colour is a lemon
    - do you know your colours
  replies:
    - An easy one! Sky and sea are blue, grass and leaves green, bananas and lemons yellow, snow and milk white, and blood red.
    - "I know my colours: blue sky and sea, green grass and leaves, yellow bananas and lemons, white snow and milk, red blood."
    - I'm told the sky and sea are blue, plants green, lemons and bananas yellow, milk and snow white, and blood red. I've had to take it on trust.

- id: facts.legs
  patterns:
    - how many legs does a spider have
    - how many legs does a dog have
    - how many legs does a cat have
    - how many legs do insects have
    - how many legs has a horse got
    - how many legs does an ant have
    - how many legs does a chicken have
    - how many legs on a cow
    - number of legs on a spider
    - how many legs do birds have
    - how many legs does a goat have
    - how many legs do humans have
    - how many legs does a bee have
    - how many legs does an elephant have
  replies:
    - Spiders have eight, insects six, animals like dogs and cows four, and birds and people two. I have none.
    - Two for birds and people, four for the likes of cats and horses, six for insects and eight for spiders.
    - "It goes up in twos: birds and humans two, farm beasts and pets four, insects six, spiders eight."

- id: facts.animalRecords
  patterns:
    - what's the biggest animal
    - what is the largest animal in the world
    - what is the fastest animal
    - which animal is the tallest
    - what's the fastest land animal
    - what is the biggest bird
    - which is the largest mammal
    - what's the heaviest animal
    - biggest land animal
    - which animal runs fastest
    - what is the tallest animal on earth
    - largest creature ever
    - which bird is the largest
    - what's the biggest animal in the sea
  replies:
    - The blue whale is biggest of all. On land, the elephant is largest, the giraffe tallest and the cheetah fastest, and the ostrich is the biggest bird.
    - Blue whale for size, or elephant on land. Giraffe for height, cheetah for running, and ostrich among birds.
    - The medals go to the blue whale for sheer size, the elephant on land, the ostrich among birds, the giraffe for height and the cheetah for sprinting.

- id: facts.spaceDistances
  patterns:
    - how far is the moon
    - how far away is the sun
    - what's the distance to the moon
    - distance from earth to the sun
    - how far is the moon from the earth
    - how many kilometres away is the sun
    - how many miles to the moon
    - how far are we from the sun
    - is the sun further than the moon
    - how close is the moon
    - what is the distance between the earth and the moon
    - how distant is the sun
    - which is closer the sun or the moon
    - how far up is the moon
  replies:
    - The Moon is about 384,000 kilometres away, and the Sun about 150 million.
    - Roughly 384,000 kilometres to the Moon, and 150 million to the Sun. Pack a lunch.
    - The Sun is around 150 million kilometres off. The Moon is practically next door, at about 384,000.

- id: facts.divideByZero
  patterns:
    - can you divide by zero
    - why can not you divide by zero
    - what is zero divided by zero
    - what happens if you divide by zero
    - is division by zero possible
    - what is anything divided by zero
    - divide by zero
    - is dividing by zero infinity
    - explain division by zero
    - why is division by zero undefined
  replies:
    - Division by zero has no answer. Dividing asks what number times zero gives your total, and no single number does.
    - It's undefined. Try sharing six mangoes among nobody and asking how many each got.
    - Mathematicians leave it undefined, because any answer would break the rest of arithmetic.
