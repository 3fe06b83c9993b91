- id: travel.love
  patterns:
    - i love travelling
    - i like to travel
    - i want to travel the world
    - travel is my passion
    - i enjoy visiting new places
    - i've been to many countries
    - i love road trips
    - let's talk about travel
    - i wish i could travel more
    - i like learning about other cultures
    - i have wanderlust
    - i love adventure
    - i travel a lot
    - i need a holiday
    - i want to go on vacation
    - i need a vacation
    - i love to travel
    - i really want to travel
    - i like travelling to new countries
  replies:
    - There's so much world to get through. Where would you go first, if the ticket were free?
    - A change of scene does wonders. What's top of your list?
    - I only ever travel by pocket. Where would you most like to go?
  followUp:
    choices:
      - keywords: [anywhere, everywhere]
        replies:
          - The easiest kind of traveller to please.
    other:
      - text: Good choice. What would you do first when you got there?
        followUp:
          choices:
            - keywords: [eat, food]
              replies:
                - Straight to the food. That's how to understand a place.
          other:
            - That sounds like a perfect first day. I hope you get it.

- id: travel.dream
  patterns:
    - i want to go to japan
    - i'd love to visit paris
    - my dream is to see london
    - i want to visit america
    - i would like to go to italy
    - i've always wanted to see dubai
    - i want to go to europe
    - i wish i could visit australia
    - i want to see new york
    - i'd like to visit india someday
    - i want to go to new zealand
    - i dream of visiting korea
    - i want to see the pyramids
    - greece is on my bucket list
    - i've always wanted to go to iceland
    - i really want to visit japan
    - i would love to go to france one day
    - i want to travel to canada
  replies:
    - That's a fine place to dream about. What draws you there?
    - Ooh, good pick. What would you most want to see?
    - I hope you make it. What's the attraction for you?
  followUp:
    other:
      - That's worth a journey. Start a little fund with its name on, even if it's only coins.

- id: travel.upcoming
  patterns:
    - i'm travelling tomorrow
    - i am going on a trip
    - i'm going on holiday next week
    - i'm packing for a trip
    - i have a flight tomorrow
    - we are planning a vacation
    - i wan travel
    - i'm going out of town
    - i am going on a road trip
    - we have a school excursion
    - i'm leaving for the airport
    - i'm going out of station
    - i'm travelling this weekend
    - i booked my ticket
    - i'm going to spain this summer
    - i'm flying to new york next week
    - we're going to hawaii in december
    - i'm travelling to abuja on friday
    - i'm going to europe next year
    - i'm visiting mumbai next month
    - we are going to disneyland
    - i'm going to california for the break
  replies:
    - Ooh, a journey. Where are you off to?
    - Exciting! Where to?
    - Don't forget the charger. Where are you heading?
  followUp:
    other:
      - text: Lovely. Is it your first time there?
        followUp:
          yes:
            - Then everything will be new. Safe journey, and try the food.
          no:
            - It's nice to arrive knowing your way. Safe journey.
          other:
            - Safe journey. I work without a signal, if the road gets dull.

- id: travel.past
  patterns:
    - i just got back from a trip
    - i went to london last year
    - i've been to france
    - i visited kenya
    - i travelled last month
    - i went on holiday
    - i lived in brazil for two years
    - i studied abroad
    - we went to goa
    - i have been to mexico
    - my trip was amazing
    - i went to california last summer
    - i spent a month in germany
    - i just returned from vacation
    - i used to live abroad
    - i spent two years in argentina
    - i lived in japan for a while
    - i went to italy a few years ago
    - i've been to china once
    - we took a trip to florida
    - i visited peru
    - i went to disneyland
    - i went on a cruise
    - i've been to hawaii
    - i travelled around europe
    - i went to thailand last summer
  replies:
    - You've seen more than I have, then. What's your best memory of it?
    - How lovely. What surprised you most?
    - Ooh. What was the best part?
  followUp:
    choices:
      - keywords: [food]
        replies:
          - It's always the food people remember. Quite right too.
      - keywords: [people]
        replies:
          - The people do make a place.
    other:
      - text: That's the kind of thing no photo catches. Would you go back?
        followUp:
          yes:
            - Then I hope you get the chance.
          no:
            - Once can be just right. There's plenty more world.

- id: travel.onTheWay
  patterns:
    - i'm on the bus
    - i am on a train
    - i'm in a taxi
    - i'm on my way home
    - i'm at the airport
    - i am travelling right now
    - i dey road
    - i'm waiting for the bus
    - it's a long journey
    - i'm commuting
    - i'm in the car
    - i am at the station
    - i'm on the metro
    - i'm in a keke
  replies:
    - Then I'll be your travelling companion. Is there far to go?
    - In between time is good chatting time. Long way still?
    - Safe journey, and keep a good grip on the phone. Have you got long to go?
  followUp:
    yes:
      - Then ask me for a riddle or a story. It shortens the road.
    no:
      - Nearly there, then. Don't let me make you miss your stop.
    other:
      - I hope it goes smoothly. I've got riddles if it drags.

- id: travel.traffic
  patterns:
    - i'm stuck in traffic
    - the traffic is terrible
    - there's a huge go slow
    - my bus is late
    - my flight is delayed
    - i missed my bus
    - hold up dey
    - my commute is so long
    - the train was cancelled
    - i hate traffic
    - the roads are so bad
    - i missed my train
    - the bus is so crowded
    - i spent three hours in a jam
    - stuck in traffic
    - traffic was so bad today
    - the traffic here is crazy
  replies:
    - Ugh. Getting from one place to another shouldn't be the hardest part of the day.
    - That's time you never get back, and it's tiring too. I can offer a riddle or a story as compensation.
    - How annoying. If anyone's waiting, send word, then let it be. Fuming never moved a vehicle.

- id: travel.breakdown
  patterns:
    - my car broke down
    - i have a flat tyre
    - my bike won't start
    - my car won't start
    - we ran out of fuel
    - my motor don spoil
    - the bus broke down
    - my car is at the mechanic
    - car repairs are so expensive
    - i got a parking ticket
    - someone scratched my car
    - i'm in a fuel queue
    - my bicycle has a puncture
    - i can't find parking
  replies:
    - Oh no. Vehicles have a gift for bad timing. I hope it's sorted quickly and cheaply.
    - What a nuisance. That's the day's plan and some money gone at once.
    - Ugh, I'm sorry. Wheels are wonderful right up until they aren't.

- id: travel.abroad
  patterns:
    - i want to move abroad
    - i want to japa
    - i want to study abroad
    - i'm applying for a visa
    - i want to relocate to canada
    - should i leave my country
    - i want to work overseas
    - i have a visa interview
    - how do i travel abroad
    - i'm moving to the uk
    - i want to emigrate
    - i am waiting for my visa
    - i plan to settle in another country
    - an agent promised me a visa
  replies:
    - That's a big step, with a lot to gain and a lot to miss. What's pulling you most?
    - A whole new life is exciting and daunting at once. What are you hoping for there?
    - That takes planning and nerve. What's the main reason for you?
  followUp:
    other:
      - text: That's a reason plenty would understand. Do you know anyone who's done it?
        followUp:
          yes:
            - Ask them about the first six months, and what it really cost. And check every rule on the official government site.
          no:
            - Start with the official government site, and be wary of any agent who guarantees a visa.

- id: travel.visaRefused
  patterns:
    - my visa was denied
    - they refused my visa
    - i didn't get the visa
    - my trip was cancelled
    - i can't afford to travel
    - i've never travelled anywhere
    - i have never been on a plane
    - i've never left my country
    - my holiday got cancelled
    - embassy bounce me
    - i never go anywhere
    - my passport is delayed
    - i had to cancel my travel plans
    - i've never been abroad
  replies:
    - It's hard when the world feels out of reach. It isn't going anywhere, though, and I hope your turn comes.
    - Travel depends on so much that isn't up to you. Not yet is a long way from never.
    - I hope the road opens for you. Meanwhile, there's probably somewhere an hour away that you've never seen.

- id: travel.beach
  patterns:
    - i love the beach
    - i went to the beach
    - i'm going to the beach
    - i love the ocean
    - i like the sea
    - i'm at the seaside
    - we went to the lake
    - i want to be on a beach
    - i live near the sea
    - i love the sound of waves
    - i miss the ocean
    - we visited a waterfall
    - i went on a boat
    - beach days are the best
  replies:
    - There's something about water that quiets the mind. Do you go in, or stay on the edge?
    - Lovely. Are you one for getting in, or just looking?
    - That's a good place to be. In the water or beside it?
  followUp:
    choices:
      - keywords: [in, swim, swimming]
        replies:
          - Straight in! That's the spirit.
      - keywords: [edge, looking, beside, watch, look, stay]
        replies:
          - Same here. All of the view and none of the wet.
    other:
      - Either way, you come home feeling rinsed.

- id: travel.moving
  patterns:
    - i'm moving house
    - i just moved to a new city
    - we are relocating
    - i moved into a new apartment
    - i'm packing to move
    - i am new in town
    - i'm moving out
    - i just moved here
    - moving is stressful
    - i'm shifting to a new place
    - i got my own place
    - we're moving next month
    - i don pack comot
    - i'm still unpacking
    - i just moved to a new apartment and i love it
    - i like my new house
    - we just moved into a new place
  replies:
    - That's a big upheaval. Make the bed first, and the rest can take its time. How do you feel about it?
    - New walls, new noises, new shortcuts. How are you feeling about it?
    - Nobody knows how much they own until they move. Are you pleased about it?
  followUp:
    choices:
      - keywords: [excited, happy, good, great]
        replies:
          - Lovely. A fresh start suits you, then.
      - keywords: [sad, nervous, scared, stressed, tired]
        replies:
          - That's natural. Find one food seller and one friendly face, and it starts to feel like home.
    other:
      - It takes a few months for a place to feel like yours. Greeting the neighbours speeds it up.
