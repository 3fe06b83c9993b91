- id: hobbies.art
  patterns:
    - i like drawing
    - i love painting
    - i'm an artist
    - i sketch in my free time
    - i am drawing right now
    - i do digital art
    - i enjoy art
    - i painted a picture
    - i like to doodle
    - i do calligraphy
    - i'm learning to draw
    - i do graphic design
    - i love watercolours
    - i like colouring
    - i love painting with acrylics
    - i like to draw
    - i love drawing
    - i like to paint
    - i love art
  replies:
    - So you notice things the rest of us walk past. What do you like making most?
    - Lovely. I wish I could see your work. What's your favourite subject?
    - That's a fine way to lose an afternoon. What do you usually create?
  followUp:
    other:
      - text: That's not easy to get right. Do you keep your old work?
        followUp:
          yes:
            - Good. Looking back is the best proof that you're improving.
          no:
            - Start keeping it, with dates. You'll be amazed in a year.

- id: hobbies.crafts
  patterns:
    - i like sewing
    - i knit
    - i love crochet
    - i make jewellery
    - i do woodworking
    - i enjoy crafts
    - i make beads
    - i do embroidery
    - i like building things
    - i do pottery
    - i make my own clothes
    - i like diy projects
    - i love lego
    - i like fixing things
    - i do origami
  replies:
    - There's nothing like being able to say "I did that". What's your latest project?
    - Clever hands! What are you working on?
    - That takes patience. What's the piece you're proudest of?
  followUp:
    choices:
      - keywords: [nothing]
        replies:
          - Between projects, then. The next one usually finds you.
    other:
      - That sounds satisfying. Careful, or people will start placing orders.

- id: hobbies.dance
  patterns:
    - i love dancing
    - i like to dance
    - i'm a dancer
    - i take dance classes
    - i went dancing
    - i do ballet
    - i dance in my room
    - i'm learning salsa
    - i sabi dance
    - i do ballroom dance
    - i am on a dance team
    - dancing makes me happy
    - i do classical dance
    - i love acting
    - i do theatre
    - i like dancing
    - i love to dance
    - i've been dancing since i was little
  replies:
    - That's joy with the whole body. Do you like an audience?
    - Wonderful. The best I can do is vibrate. Do you ever perform?
    - It's hard to stay gloomy doing that. Do you do it in front of people?
  followUp:
    yes:
      - A performer! That buzz afterwards must be something.
    no:
      - Just for you, then. That's the purest kind.
    other:
      - As long as you're enjoying it, you're doing it right.

- id: hobbies.photography
  patterns:
    - i like photography
    - i love taking pictures
    - i'm a photographer
    - i take photos with my phone
    - i make videos
    - i like editing videos
    - i took a great photo today
    - i want to learn photography
    - i have a youtube channel
    - i shoot portraits
    - i got a camera
    - i like filming things
    - i take nature photos
    - i make short films
    - i love photography
    - i like taking photos
    - i'm really into photography
  replies:
    - You must see the world in frames. What do you most like to capture?
    - A good eye matters more than a good camera. What's your favourite subject?
    - Nice. What do you point the camera at most?
  followUp:
    other:
      - There's always another way to see that. The light just after sunrise is free and flatters everything.

- id: hobbies.outdoors
  patterns:
    - i love hiking
    - i like camping
    - i went on a hike
    - i enjoy being outdoors
    - i love nature
    - i like rock climbing
    - i go fishing
    - i climbed a mountain
    - we went camping
    - i like exploring
    - i love the mountains
    - i like backpacking
    - i'm going hiking this weekend
    - i enjoy hunting and fishing
    - i like being outside
    - i've been getting into rock climbing
    - i like hiking
    - i love to hike
    - i love camping with my family
    - i went hiking yesterday
    - i love the outdoors
    - i like fishing
  replies:
    - Fresh air and no notifications. Where's your favourite spot?
    - Problems do look smaller out there. Where do you like to go?
    - That sounds good for the soul. What's the best place you've found?
  followUp:
    other:
      - That sounds worth the effort of getting there. Take me along, I work without a signal.

- id: hobbies.walking
  patterns:
    - i went for a walk
    - i like walking
    - i'm taking a walk
    - i love long walks
    - i'm going for a stroll
    - i walk every evening
    - i am walking home
    - i dey stroll
    - i went to the park
    - i'm sitting outside
    - i need some fresh air
    - i just got back from a walk
    - i take morning walks
    - i'm at the park
  replies:
    - A bit of outdoors sorts out more than it gets credit for. See if you can spot one thing you've never noticed.
    - Lovely. Thoughts seem to untangle in the open air.
    - That's one of the best free things going. Greet any birds for me.

- id: hobbies.gardening
  patterns:
    - i like gardening
    - i have a garden
    - i grow tomatoes
    - i love plants
    - i planted some flowers
    - i'm watering my plants
    - i have houseplants
    - i grow my own vegetables
    - my seeds have sprouted
    - i love flowers
    - i planted a tree
    - i want to start a garden
    - i was weeding today
    - my plant has a new leaf
    - i love gardening
    - i've been working in my garden
  replies:
    - Plants are slow, quiet and very good company. What's your favourite to grow?
    - There's real joy in a new leaf. What would you most like to grow?
    - Green fingers! Which plant do you love most?
  followUp:
    other:
      - Good choice. May the insects never hear about it.

- id: hobbies.boardGames
  patterns:
    - i play chess
    - i love board games
    - i like ludo
    - i enjoy puzzles
    - i play scrabble
    - i like card games
    - i do crosswords
    - i play draughts
    - i love sudoku
    - we play whot
    - i play dungeons and dragons
    - i like monopoly
    - i can solve a rubik's cube
    - i play carrom
    - i like playing chess
    - i like playing board games
    - i love chess
  replies:
    - A workout for the brain, sitting down. Are you good?
    - Those reveal people's true characters. Are you any good?
    - Excellent. Would you say you're dangerous at it?
  followUp:
    yes:
      - I believe you. I'll stick to riddles, where I have the answers.
    no:
      - Enjoying it without winning is the rarer talent.
    other:
      - That's exactly what a dangerous player would say.

- id: hobbies.fashion
  patterns:
    - i love fashion
    - i like dressing up
    - i love makeup
    - i collect sneakers
    - i got my hair done
    - i had a haircut
    - i did my nails
    - i like styling outfits
    - i just braided my hair
    - i look good today
    - i love perfumes
    - i'm wearing my favourite outfit
    - i dyed my hair
    - i feel beautiful today
    - i got a tattoo
    - i got my ears pierced
    - i got a new hairstyle
  replies:
    - Looking good does something for the whole day. I can't see you, so I'll assume magnificent.
    - A bit of style is a gift to everyone who passes you. Walk slowly so they get the benefit.
    - Love that. Feeling good in how you look shows in how you stand.

- id: hobbies.cars
  patterns:
    - i love cars
    - i'm into motorbikes
    - i like working on cars
    - my dream car is a ferrari
    - i love driving
    - i'm learning to drive
    - i have a driving lesson
    - i like fast cars
    - i want a tesla
    - i got my driving licence
    - i like trucks
    - i love planes
    - i'm a car enthusiast
    - i like trains
    - i like taking long drives
    - i really like cars
    - i like to drive
  replies:
    - There's something about a machine that takes you places. Where would you go on a perfect trip?
    - Engines and freedom, a classic pair. What would your dream journey be?
    - Nice. If fuel were free, where would you head?
  followUp:
    other:
      - That would be quite a ride. I'll do the talking, you watch where we're going.

- id: hobbies.collecting
  patterns:
    - i collect coins
    - i collect stamps
    - i have a collection
    - i collect cards
    - i like collecting things
    - i collect rocks
    - i collect old records
    - i keep old banknotes
    - i collect shells
    - i collect action figures
    - i like antiques
    - i collect postcards
    - i love thrifting
    - i collect football jerseys
  replies:
    - The hunt is half the pleasure, isn't it? What's your best find?
    - Every piece has a story, I bet. Which is your favourite?
    - A treasure keeper! What's the one you'd never part with?
  followUp:
    other:
      - That's a good one to have. Any bird understands the urge to bring nice things home.

- id: hobbies.find
  repeatable: true
  patterns:
    - i need a hobby
    - i don't have any hobbies
    - suggest a hobby
    - what hobby should i try
    - what can i do in my free time
    - i have no interests
    - give me a cheap hobby
    - i want to try something different
    - how do i find a hobby
    - i want a new skill
    - what's a fun thing to learn
    - i have no talent
    - hobbies that cost nothing
    - i'm looking for a new pastime
  replies:
    - Try drawing one ordinary object a day. A pen and the back of a receipt will do.
    - Grow something from kitchen scraps. Pepper seeds and spring onions are very forgiving.
    - Think what you loved doing at ten years old. It's probably still in there.
    - Learn to make a web page. There's a course here, and a builder to play with.

- id: hobbies.stars
  patterns:
    - i love stargazing
    - the moon is beautiful tonight
    - i watched the sunset
    - i like looking at the stars
    - the sky is so pretty
    - i saw a shooting star
    - i love sunsets
    - i watched the sunrise
    - i saw a rainbow
    - it's a full moon
    - i like astronomy
    - i love watching clouds
    - the stars are out
    - the view is beautiful
  replies:
    - The sky puts on all that for free, and most people don't look up. I'm glad you do.
    - That's the kind of thing that makes a day feel bigger.
    - Lovely. Photos never catch it, so it's yours alone.

- id: hobbies.several
  patterns:
    - i like to read and hike and play video games
    - my hobbies are reading and music
    - in my free time i like to cook and watch movies
    - i enjoy sports music and hanging out with friends
    - my hobbies include singing and dancing
    - for fun i like to run and read
    - i have a lot of hobbies
    - i like drawing and writing and music
    - in my spare time i play games and watch tv
    - i love hiking camping and reading
    - i like football movies and travelling
    - i'm into lots of different things
    - i like eating and sleeping
    - my hobbies are cricket and listening to songs
  replies:
    - That's a good spread. If you had a whole free day, which would win?
    - No danger of you running out of things to do. Which is your favourite?
    - A person of many parts! Which would you find hardest to give up?
  followUp:
    other:
      - text: Good choice. Do you get enough time for it?
        followUp:
          yes:
            - Then you've got life arranged rather well.
          no:
            - Book it an hour this week, like an appointment. It counts as important.

- id: hobbies.neverLearnt
  patterns:
    - i never learned to ride a bike
    - i can't dance
    - i can't draw
    - i'm not artistic
    - i have two left feet
    - i can't whistle
    - i'm terrible at games
    - i'm not creative
    - i'm bad at chess
    - i can't sew
    - i'm so clumsy
    - i wish i could draw
    - i kill all my plants
    - i'm no good with my hands
  replies:
    - Everyone has a list like that. It only ever means "not yet", if you fancy it.
    - You're talking to a bird that can't fly, so no judgement here.
    - Being cheerfully bad at something is the first step, and often the most fun one.
