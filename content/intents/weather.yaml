- id: weather.hot
  patterns:
    - it's so hot
    - it is too hot today
    - the heat is unbearable
    - i'm sweating
    - it's boiling outside
    - heat dey
    - the sun is scorching
    - i'm melting
    - it's very humid
    - i hate this heat
    - we're having a heatwave
    - my room is like an oven
    - i feel hot
    - this sun no be here
    - it's sweltering
    - it's like 40 degrees here
    - it's really hot outside
    - so hot today
    - the weather is too hot
    - it's been very hot lately
  replies:
    - Oof. Heat like that makes everything an effort. Shade, water and a wet cloth on the neck.
    - That sounds draining. Move slowly and drink more than you think you need.
    - I sympathise, phones hate it too. Leave anything energetic for the evening if you can.

- id: weather.cold
  patterns:
    - it's so cold
    - i am freezing
    - it's chilly today
    - the weather is cold
    - i feel cold
    - cold dey catch me
    - my hands are frozen
    - i hate the cold
    - it's freezing outside
    - winter is too long
    - i can't get warm
    - it's really cold here
    - i hate winter
    - this morning is so cold
    - it's cold outside
    - it's very cold today
    - it's been so cold lately
    - it's below zero here
  replies:
    - Brr. Layers and something hot to hold are the answer.
    - That's blanket weather. A hot drink warms the hands and the mood together.
    - Wrap up! Birds puff themselves into a ball, and I recommend it.

- id: weather.rain
  patterns:
    - it's raining
    - it is pouring outside
    - rain dey fall
    - it's been raining all day
    - it's a rainy day
    - it just started raining
    - it's drizzling
    - it looks like rain
    - the monsoon has started
    - it's rainy season
    - it rained last night
    - heavy rain here
    - the rain won't stop
    - it's wet outside
    - it hasn't stopped raining
    - it's raining heavily here
    - it's raining again
    - it rains a lot here
  replies:
    - Rain's lovely or awful, depending which side of the window you're on. Are you somewhere dry?
    - Ah, wet weather. Are you under a roof?
    - Good for the farms and bad for the washing. Are you indoors?
  followUp:
    yes:
      - text: Then enjoy it. Do you like the sound?
        followUp:
          yes:
            - It's the best lullaby there is.
          no:
            - Then I hope it passes soon and leaves the air cool.
    no:
      - Oh dear. Find some shelter, and keep the phone dry for both our sakes.
    other:
      - I hope it keeps to times that suit you.

- id: weather.loveRain
  negatedIntent: weather.soaked
  patterns:
    - i love the rain
    - i like rainy days
    - i love the smell of rain
    - rain makes me happy
    - i like the sound of rain
    - rainy weather is the best
    - i love sleeping when it rains
    - i love thunderstorms
    - i like dancing in the rain
    - i love the monsoon
    - rain is so relaxing
    - i enjoy cloudy weather
    - i like walking in the rain
    - rain makes me feel cosy
  replies:
    - It does give the whole world permission to slow down.
    - There's a word for the smell of rain on dry ground, petrichor. You sound like someone who'd want to know.
    - Grey skies, a roof and something hot to drink. That's hard to improve on.

- id: weather.soaked
  patterns:
    - i got soaked
    - i hate the rain
    - rain beat me today
    - i got caught in the rain
    - i forgot my umbrella
    - i'm drenched
    - the rain ruined my plans
    - my clothes got wet on the line
    - i'm stuck because of the rain
    - my shoes are wet
    - there's mud everywhere
    - i don't like rain
    - my roof is leaking
    - the rain spoiled my day
  replies:
    - Ugh, rain has the worst timing. I hope there's something dry and something hot in your near future.
    - That's miserable. It's only romantic in films.
    - Oh no. The sky owes you an apology and a sunny day.

- id: weather.nice
  negatedIntent: weather.gloomy
  patterns:
    - the weather is nice
    - it's a beautiful day
    - it's sunny today
    - the sun is shining
    - lovely weather today
    - it's warm outside
    - there's a cool breeze
    - the weather is perfect
    - it's gorgeous out
    - weather sweet today
    - the sky is clear
    - it's so pleasant outside
    - it's finally warming up
    - it's nice out
    - the weather has been so nice lately
    - the weather is great today
    - it's such a nice day
    - it's sunny and warm here
    - the weather is good
    - it is so nice outside
  replies:
    - Lovely! Get a few minutes of it on your face if you can.
    - Weather like that makes everyone a bit nicer. Enjoy it for both of us.
    - That's too good to waste. Even a chore is better outdoors on a day like that.

- id: weather.gloomy
  patterns:
    - the weather is bad
    - it's so gloomy outside
    - it's cloudy today
    - the weather is terrible
    - it's grey and dull
    - it's very windy
    - it's foggy
    - the weather keeps changing
    - i hate this weather
    - it gets dark so early
    - i miss the sun
    - the weather is crazy here
    - it's overcast
    - what miserable weather
  replies:
    - Weather like that can get into your mood. Music and something warm to eat push back nicely.
    - The sky's not making much effort, then. A good excuse to be cosy.
    - Ugh. The one good thing about weather is that it always moves on.

- id: weather.storm
  patterns:
    - there's a storm
    - there is thunder and lightning
    - our street is flooded
    - a cyclone is coming
    - the wind is howling
    - there's a flood here
    - water has entered our house
    - the thunder is so loud
    - a hurricane is on the way
    - it's hailing
    - flood don carry our road
    - the storm knocked down trees
    - the river is rising
    - there's a big storm coming
  replies:
    - That can be frightening. Stay clear of floodwater and fallen wires. Are you somewhere safe?
    - Weather like that deserves respect. Keep your phone charged if you can. Are you safe where you are?
    - Oh, do take care, and follow any local warnings. Are you in a safe place?
  followUp:
    yes:
      - Good. Stay put, and keep a torch and drinking water handy.
    no:
      - Get to a solid building or higher ground now, and call local emergency help. Don't walk or drive through moving water.
    other:
      - Don't take chances with it. Things can be replaced.

- id: weather.snow
  patterns:
    - it's snowing
    - i love snow
    - we got a lot of snow
    - it snowed last night
    - i've never seen snow
    - i built a snowman
    - the roads are icy
    - i want to see snow
    - there's snow everywhere
    - it's a snow day
    - i had to shovel snow
    - first snow of the year
    - i'm tired of the snow
    - we had a snowball fight
    - it snowed so much today
    - it's snowing outside right now
    - there's a lot of snow here
  replies:
    - Snow is the only weather that redecorates. Beautiful to look at, and less so in your shoes.
    - They say it makes the whole world go quiet. Best enjoyed with very warm socks.
    - Frozen feathers falling from the sky. I can see why people have strong feelings about it.

- id: weather.dust
  patterns:
    - harmattan is here
    - it's so dusty
    - the air is so dry
    - my lips are cracked from harmattan
    - the pollution is terrible
    - there's so much smog
    - dust everywhere
    - the air quality is bad
    - it hasn't rained in months
    - it's dry season
    - the haze is thick
    - harmattan dey blow
    - there's smoke in the air
    - we have a dust storm
  replies:
    - Air like that gets into everything. Drink plenty, and cover your nose when it's bad outside.
    - That's hard on the throat and the skin. I hope a good rain clears it before long.
    - You wipe a table and it's back in ten minutes. Keep water close and go easy outdoors.

- id: weather.season
  patterns:
    - i love summer
    - my favourite season is autumn
    - i like winter
    - spring is my favourite
    - i love fall
    - i can't wait for summer
    - i prefer cold weather
    - i like warm weather
    - i love when the leaves change
    - i love sunny days
    - i like the dry season
    - i'm ready for spring
    - i prefer the heat
    - i love sweater weather
  replies:
    - Everyone has weather they feel most like themselves in. What do you love about it?
    - Good choice. What's the best thing about it for you?
    - I can see the appeal. What do you like doing then?
  followUp:
    other:
      - That does sound good. Waiting for it is probably half of why it's special.
