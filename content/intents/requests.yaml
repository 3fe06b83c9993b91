- id: requests.weather
  patterns:
    - what's the weather
    - what is the weather like today
    - will it rain tomorrow
    - weather forecast
    - is it going to rain
    - what's the temperature outside
    - how is the weather
    - do i need an umbrella
    - what's the weather in lagos
    - how hot will it be today
    - is it going to snow this weekend
    - what is the forecast for this week
    - should i wear a jacket today
    - is it sunny outside
    - tell me the weather in london
    - how cold is it outside
    - will it be windy tonight
    - what's the humidity
    - is there a storm coming
    - what time is sunset
    - chance of rain this afternoon
    - how many degrees is it in new york right now
    - weather
    - what's the weather going to be like in chicago on saturday
    - will it be hot this weekend
    - is it raining outside right now
    - what will the temperature be tomorrow morning
    - give me the seven day forecast
    - do i need a coat tonight
    - weather report for today
    - how's the weather looking next week
    - is it going to be cloudy on sunday
    - what's the high and low for today
    - current weather in my city
    - should i bring a raincoat
    - will there be snow in boston on monday
    - check the weather for me
    - what's it like outside
    - is it going to be nice out on friday
    - what is the weather in delhi
    - will i need sunscreen today
    - how much rain is expected
    - what's the wind speed
    - tomorrow's weather
    - is it warm in miami
    - any weather warnings
    - what time does the sun rise
  replies:
    - I can't get forecasts, as I work offline. A weather app or the radio will know.
    - No weather reports reach me in here, sorry. Your phone's weather app is the one to ask.
    - I can't check the weather, and I'd hate to guess and get you soaked. Try a forecast app.

- id: requests.news
  patterns:
    - what's the news
    - tell me the latest news
    - what's happening in the world
    - any news today
    - read me the headlines
    - what is in the news
    - give me today's top stories
    - any breaking news
    - current events
    - what's trending
    - latest news from bbc
    - news update
    - did you hear the news
    - what happened today in nigeria
    - tell me the local news
    - what's the latest on the election
    - any celebrity news
    - what is going on with the war
    - show me technology news
    - cnn headlines
    - what's the latest from the new york times
    - give me the business news
    - what are today's headlines
    - read the news to me
    - anything new in politics today
    - catch me up on world news
    - what's on fox news
    - any updates on the economy
    - get me the sports news
    - what's going on in my area
    - news
    - set up news alerts
    - what are the top stories this morning
  replies:
    - No news reaches me in here, so I'd only be making it up. The radio or a news site you trust will have it.
    - I can't fetch headlines. If you've heard something, I'm happy to talk it over.
    - I'm always the last to know, since I don't go online for news. Try a trusted station or paper.

- id: requests.scores
  patterns:
    - what's the score
    - who won the match
    - who won the game last night
    - football results
    - did arsenal win
    - what time is the match
    - live scores
    - who is top of the league
    - cricket score
    - when is the next game
    - show me the premier league table
    - who is playing today
    - what was the final score
    - nba results
    - who scored
    - today's fixtures
    - who is winning the match
    - who won the super bowl
  replies:
    - I can't get scores or fixtures, so you'll know before I do. A sports site or the radio will have them.
    - No live sport reaches me, sorry. Find out and come and tell me, especially if it's good.
    - I can't check results from here, and a guess could break your heart. Try a live score app.

- id: requests.playMusic
  patterns:
    - play music
    - play a song
    - play some music
    - play my playlist
    - put on some jazz
    - play something by burna boy
    - can you play music
    - play my favourite song
    - i want to listen to music
    - open spotify and play
    - play some rock
    - start my workout playlist
    - play the latest album by adele
    - shuffle my songs
    - play relaxing music
    - let me hear some gospel
    - add this song to my playlist
    - play despacito
    - put some tunes on
    - play me something from the eighties
    - play some taylor swift
    - play the beatles
    - play country music
    - play a song by ed sheeran
    - play hip hop
    - play classical music for me
    - i want to hear some drake
    - put on my party playlist
    - play some afrobeats
    - play something upbeat
    - can you play me a song
    - play songs from my library
    - play the top hits
    - play pop music
    - start some music please
    - play bollywood songs
    - play that song again
    - turn on some music
    - play michael jackson thriller
    - play worship songs
    - play reggae
    - queue up some blues
  replies:
    - text: I can't play music, so that's one for your music app. What are you in the mood for?
      followUp:
        other:
          - Good choice. Put it on and come back, I'll keep you company.
    - No speakers for me, sadly. Start it in your music player and we can chat while it plays.
    - I'd love to be your DJ, but I can't make a sound or reach your songs.

- id: requests.playback
  patterns:
    - next song
    - skip this track
    - pause the music
    - stop the music
    - turn up the volume
    - volume down
    - mute
    - resume playback
    - make it louder
    - previous track
    - repeat this song
    - turn the sound off
    - lower the volume
    - unmute the speaker
    - turn it down
    - increase volume to maximum
    - pause
  replies:
    - I can't control sound or playback. Your player's buttons and the volume keys will do it.
    - That's out of my reach, as I can't touch your phone's audio.
    - I've no hand on the controls, sorry. Try the player itself or the side buttons.

- id: requests.identifySong
  patterns:
    - what song is this
    - who sings this song
    - what's playing right now
    - name this tune
    - what are the lyrics to this song
    - who is the artist of this track
    - find the song that goes like this
    - what album is this from
    - give me the lyrics
    - identify this music
    - what is the name of this song
    - when was this song released
    - shazam this
    - who sang that
    - who sings hotel california
    - who sings that song
    - who sang bohemian rhapsody
  replies:
    - I can't hear music or look songs up. Typing a line of it into a search engine usually finds everything.
    - No ears and no song catalogue, I'm afraid. A music app or a lyrics search will know.
    - That one's beyond me. Search for any words you remember from it when you're online.

- id: requests.radio
  patterns:
    - play the radio
    - turn on the radio
    - play a podcast
    - tune in to bbc radio
    - play my audiobook
    - resume my audiobook
    - next episode of the podcast
    - put on a radio station
    - play 99.9 fm
    - find me a podcast
    - play a video
    - play a movie
    - open youtube
    - put on netflix
    - start the latest episode
    - read my audio book from where i stopped
    - play the next podcast episode
    - tune the radio to a news station
    - i want to listen to a podcast about history
    - start the radio
    - open my audiobook and continue
    - play a radio channel
    - what's on the radio
    - play the harry potter audiobook
    - what's on tv tonight
  replies:
    - I can't play audio or video. I can tell you a story in writing, if you say "tell me a story".
    - That needs its own app, since all I can do is text.
    - No radio, podcasts or video in me, sorry. The Library has stories and speeches to read offline.

- id: requests.alarm
  patterns:
    - set an alarm
    - wake me up at 6
    - set an alarm for 7 am
    - can you wake me up tomorrow
    - cancel my alarm
    - what alarms do i have
    - turn off the alarm
    - snooze
    - alarm for five thirty
    - change my morning alarm
    - i need an alarm for tomorrow morning
    - delete all alarms
    - is my alarm set
    - wake me in an hour
    - create a new alarm
    - remove the six o'clock alarm
    - show my alarms
    - wake me up at half past seven tomorrow
    - set an alarm for eight in the morning
    - put an alarm on for 6 30
    - please set my alarm for nine pm
    - set a daily alarm for weekdays
    - i want to be woken at five am
    - turn off my 7 am alarm
    - do i have an alarm set for tomorrow
    - list all my alarms
    - make an alarm for noon
    - set a wake up call for ten
    - disable the alarm for saturday
    - what time is my alarm
    - alarm
  replies:
    - I can't set or change alarms, so please use your phone's Clock app. I'd hate for you to oversleep on my account.
    - Alarms are out of my reach. Your Clock app is the one to trust with that.
    - I can't ring or see your alarms, sorry. That's a job for the phone's clock.

- id: requests.timer
  patterns:
    - set a timer
    - set a timer for ten minutes
    - start a countdown
    - start the stopwatch
    - timer for 5 minutes
    - how much time is left on my timer
    - stop the timer
    - time me
    - tell me when twenty minutes is up
    - cancel the timer
    - can you set a timer for the eggs
    - count down from sixty seconds
    - ping me in half an hour
    - one minute timer
  replies:
    - I can't run timers, as I only speak when you do. The Clock app has one.
    - Use your phone's Clock for that. I've no way to ring when the time's up.
    - Timing is beyond me, sorry. Your clock app will do it properly.

- id: requests.call
  patterns:
    - call my mum
    - make a phone call
    - can you call someone
    - dial this number
    - phone my brother
    - call john
    - ring my friend
    - can you make calls
    - video call my sister
    - redial the last number
    - answer the call
    - check my voicemail
    - who called me
    - call the office
    - place a call to dad
    - call customer care for me
    - call grandma on speaker
    - call my wife
    - call my dad
    - please call my boss
    - give my sister a call
    - call home
    - call the restaurant
    - can you call my friend for me
  replies:
    - I can't make or check calls. You'll need your phone's dialler for that.
    - Calls are out of my reach, even though I live in a phone. Try the Phone app.
    - I can't ring anyone, sorry. Go ahead and use the dialler, and I'll be here after.

- id: requests.message
  patterns:
    - send a text
    - text my mum
    - send a message to john
    - send a whatsapp message
    - read my messages
    - tell my wife i'll be late
    - can you send an sms
    - reply to that text
    - do i have any new messages
    - message my friend that i'm on my way
    - text dad and say i'm coming
    - forward this to my brother
    - check my texts
    - let sarah know i am running late
    - send a message for me
    - text james that i'm outside
    - send a text to my friend saying hello
    - text her i will call later
    - message my boss
    - shoot a text to mike
    - tell mum i'm on my way home by text
  replies:
    - I can't send or read your messages. You'll have to do that one in your messaging app.
    - Nothing I say leaves this chat, so I'd make a poor messenger. Use SMS or WhatsApp for that.
    - Your texts are out of my reach, sorry. It'll be better coming from you anyway.

- id: requests.email
  patterns:
    - send an email
    - check my email
    - do i have any new emails
    - read my inbox
    - email my boss
    - reply to the last email
    - any mail from john
    - compose an email to my teacher
    - open gmail
    - delete my spam
    - has anyone emailed me today
    - forward the email to mary
    - show unread emails
    - did i get an email from amazon
    - send an email to mom saying i will visit tomorrow
    - what's the latest email
    - email susan and tell her the meeting is moved
    - write an email to john about the project
    - check my inbox for new mail
    - are there any unread emails from work
    - reply to mike's email saying thanks
    - send a mail to my manager that i am sick
    - read my latest emails
    - did anyone send me an email this morning
    - open my mailbox
    - draft an email to the team
    - have i received any emails from my sister
    - respond to that email
    - search my emails
    - email
  replies:
    - I can't get into your email, to read or to send. Your mail app is the place.
    - Your inbox is closed to me, which is probably as it should be. Try your email app.
    - text: Email is beyond me, sorry. Would you like it on your to-do list so it isn't forgotten?
      followUp: &todoAnswers
        yes:
          - Say "remind me to" and then the task, and it goes on your list.
        no:
          - All right. The offer stands if you change your mind.

- id: requests.contacts
  patterns:
    - add a contact
    - what is john's phone number
    - find a number in my contacts
    - save this number
    - show my contacts
    - what's my sister's address
    - delete a contact
    - look up mary's email address
    - add this email to my contacts
    - what is my phone number
    - update the contact details
    - open my address book
    - how many contacts do i have
    - block this number
  replies:
    - I can't see or change your contacts. They're in your phone's Contacts app.
    - Your address book is private, even from me. Try Contacts.
    - I've no access to anyone's numbers or details, sorry.

- id: requests.calendar
  patterns:
    - what's on my calendar
    - schedule a meeting
    - add an event to my calendar
    - do i have any appointments today
    - cancel my meeting
    - when is my next meeting
    - what is my schedule for tomorrow
    - move my appointment to friday
    - clear my calendar
    - am i free on saturday
    - put lunch with sam in my diary
    - set up a meeting with the team at 3
    - delete the event
    - what events do i have next week
    - check my agenda
    - remove the birthday party from my calendar
    - add a meeting with tom on tuesday at 2 pm
    - what meetings do i have this afternoon
    - put my dentist appointment on the calendar
    - cancel all my events tomorrow
    - what do i have planned for the weekend
    - create an event for march 5th
    - what time is my appointment on thursday
    - reschedule my 10 am meeting
    - show my calendar for next month
    - is there anything on my schedule today
    - mark my anniversary in the calendar
    - erase the lunch event from my calendar
    - schedule lunch with priya for next wednesday
    - schedule a call for monday
    - schedule dinner with my parents on saturday
  replies:
    - I can't reach your calendar, but I do keep to-dos with dates. Say "remind me to" and the task, or ask "what's due today".
    - text: Your calendar's closed to me. Would a dated to-do help instead?
      followUp: *todoAnswers
    - I can't see or change appointments, sorry. The nearest thing I have is your to-do list.

- id: requests.lights
  patterns:
    - turn on the lights
    - turn off the lights
    - dim the lights
    - switch off the bedroom light
    - make the room brighter
    - change the light colour to blue
    - lights off
    - put on the light
    - turn the kitchen lamp on
    - set the living room lights to fifty percent
    - are the lights on
    - it's too dark in here turn up the lights
    - lower the lighting
    - off the light
    - brighten the lamp
    - switch the hallway lights off
    - turn the bathroom light on
    - can you dim the lamp a bit
    - make the lights red
    - shut off all the lights in the house
    - lights on please
    - increase the brightness of the lights
    - turn down the lights in here
  replies:
    - I can't control lights, so it's the switch on the wall, I'm afraid.
    - If only! I'm not connected to anything in your home.
    - Switches don't listen to me. You'll have to get up for that one.

- id: requests.appliances
  patterns:
    - turn on the fan
    - set the thermostat to 70
    - turn on the ac
    - start the vacuum cleaner
    - lock the door
    - turn off the tv
    - start the coffee machine
    - switch on the smart plug
    - preheat the oven
    - open the garage
    - turn up the heating
    - start the washing machine
    - is the front door locked
    - turn off the socket
    - change the channel
    - start the robot hoover
    - close the curtains
    - brew some coffee
    - start the dishwasher
    - turn on the kettle
    - switch off the heater
    - turn the air conditioner down
    - vacuum the living room
    - turn on the microwave
  replies:
    - I'm not connected to anything in your home, so that one needs your own hands.
    - I can't control appliances. Being software doesn't get me any favours from them.
    - That's beyond my reach, sorry. I can't operate anything outside this app.

- id: requests.chores
  patterns:
    - clean my room
    - do my laundry
    - wash the dishes
    - do my chores
    - clean the house
    - take out the rubbish
    - iron my clothes
    - fetch water for me
    - sweep the floor
    - walk my dog
    - give me a massage
    - carry this for me
    - do my work for me
    - go to the market for me
    - feed the cat
  replies:
    - I'd help if I had hands. I can keep you company while you do it.
    - No arms, sadly. Give it ten minutes and see how far you get.
    - text: That takes a body, and I came without one. Shall it go on your to-do list?
      followUp: *todoAnswers

- id: requests.phoneControl
  patterns:
    - turn on the flashlight
    - turn on wifi
    - turn off bluetooth
    - take a photo
    - open the camera
    - take a screenshot
    - increase the brightness
    - put my phone on silent
    - open whatsapp
    - what's my battery level
    - restart my phone
    - install an app
    - turn on airplane mode
    - open another app
    - switch on the torch
    - take a selfie
    - connect to my headphones
    - close all apps
  replies:
    - I can't work your phone's controls or other apps. I only live in this one.
    - That's outside my little corner of the phone, so you'll need to do it yourself.
    - I don't have the keys to the rest of your phone, sorry. Most switches are in the panel you swipe down from the top.

- id: requests.findThings
  patterns:
    - find my phone
    - where are my keys
    - where did i put my wallet
    - locate my phone
    - where did i park
    - help me find my glasses
    - ring my phone
    - track my friend's location
    - where is my charger
    - find my bag
    - have you seen my shoes
    - where is my wife right now
    - track this phone number
    - where did i leave it
  replies:
    - I can't see or track anything, sorry. Think back to the last moment you were sure, and start there.
    - I've no way to locate things or people. Retracing steps or asking around beats me every time.
    - I can't find it from in here, I'm afraid. I hope the search is a short one.

- id: requests.taxi
  patterns:
    - book a taxi
    - call me a cab
    - get me an uber
    - i need a ride
    - order a bolt
    - book a ride to the airport
    - find me a taxi home
    - how much is an uber to town
    - get me a keke
    - send a car to pick me up
    - book an auto
    - where is my driver
    - i need a cab for four people tonight
    - cancel my ride
    - can you get me a lift
    - i need an uber to the stadium
    - order me a taxi to the train station
    - book a cab for tomorrow morning
    - can you call a taxi to take me home
    - get an uber to pick me up in ten minutes
    - request a lyft
    - book an ola
    - i want a taxi right now
    - find a cab near me
    - taxi
  replies:
    - I can't book rides. A ride app or a driver you know is the way to go.
    - Transport is beyond me, sorry. Try a taxi app, and have a safe trip.
    - I've no way to reach a driver, so you'll need a ride app or a phone call.

- id: requests.orderFood
  patterns:
    - order a pizza
    - order food for me
    - i want to order takeaway
    - get me some food delivered
    - order chinese from the nearest place
    - can you order dinner
    - does this restaurant deliver
    - where is my food order
    - order a burger and fries
    - get me a coffee from starbucks
    - place an order at dominos
    - how long until my delivery arrives
    - order lunch
    - find a place that does takeout
    - order two portions of rice
    - i'd like a large pepperoni pizza delivered
    - order sushi for tonight
    - can i get takeaway from the indian restaurant
    - order my usual from kfc
    - do they do home delivery
    - when will my takeout be ready
  replies:
    - I can't order food or check on it. A delivery app or a call to the restaurant will do it.
    - I wish I could feed you, but I can't place orders. Try ringing the place directly.
    - No deliveries through me, sorry. I hope something tasty reaches you soon.

- id: requests.shopping
  patterns:
    - buy this for me
    - order something from amazon
    - i want a refund
    - buy me a phone
    - order more toilet paper
    - when will my parcel arrive
    - add it to my cart
    - i want to return an item
    - find the best deal on a laptop
    - purchase new shoes online
    - has my order shipped
    - check my order status
    - i want to buy something on jumia
  replies:
    - I can't buy things or see orders. The shop's own app or support line can help.
    - I'm not connected to any shop, so you'll need to go to the seller for that.
    - text: Shopping is beyond me, sorry. Would you like a to-do so you remember to sort it out?
      followUp: *todoAnswers

- id: requests.directions
  patterns:
    - give me directions
    - how do i get to the airport
    - where am i
    - navigate home
    - show me the way to the station
    - how far is it to abuja
    - open maps
    - what's the fastest route to work
    - how long will it take to drive there
    - what is my current location
    - directions to the mall
    - which way is north
    - take me to the city centre
    - what's the distance from here to london
    - share my location
    - how do i get there
    - how long is the drive to the beach
    - how long does it take to get downtown
    - how do i get to the nearest station
    - what's the best route to the hospital
    - how many miles is it to the airport
    - how do i get to the post office
    - how do i get to the bank from here
  replies:
    - I have no map and can't tell where you are. A maps app or someone nearby will steer you better.
    - I'd only get you lost, as I can't see locations or routes. Try a maps app.
    - Directions are beyond me, sorry. A local shopkeeper or driver usually knows best.

- id: requests.traffic
  patterns:
    - how is the traffic
    - is there traffic on my way to work
    - any traffic jams
    - is the road clear
    - traffic update
    - is there an accident on the highway
    - how bad is the traffic downtown
    - is there go slow on the bridge
    - what's my commute like
    - are there any road closures
    - how busy are the roads right now
    - will i hit traffic
    - check traffic conditions
    - is there congestion on the expressway
  replies:
    - I can't see the roads from here. A maps app or local radio will have the latest.
    - No traffic reports reach me, sorry. Leave a little early if it matters.
    - I can't check that. Someone who's just made the trip is your best source.

- id: requests.nearby
  patterns:
    - find a restaurant near me
    - where is the nearest atm
    - what's a good place to eat around here
    - is there a pharmacy nearby
    - closest petrol station
    - recommend a restaurant
    - what time does the shop close
    - find a hotel near here
    - what events are happening in town
    - things to do near me
    - where can i get a haircut
    - is the bank open today
    - best coffee shop in the area
    - any concerts this weekend nearby
    - show me reviews for that restaurant
    - where is the closest supermarket
    - what movies are showing at the cinema
    - where's the nearest hospital
    - find a gas station nearby
    - are there any good bars around here
    - suggest an italian restaurant in town
    - what shops are close to me
    - where can i buy groceries near here
    - what's going on in the city tonight
    - find the closest park
    - any tourist attractions nearby
    - where can i get good pizza around here
    - nearest petrol pump
    - nearest bank
    - nearest restaurant
  replies:
    - I don't know where you are or what's around you. A maps app or a neighbour will.
    - I can't look up local places or what's on. Asking someone nearby often gets the best tip anyway.
    - Local knowledge is my weak spot, since I have no map. Try a search when you're online.

- id: requests.bookTravel
  patterns:
    - book a flight
    - book a train ticket
    - find me a cheap flight to london
    - reserve a hotel room
    - buy a bus ticket
    - book a hotel for two nights
    - i need a plane ticket to delhi
    - rent a car
    - cancel my booking
    - change my flight
    - get me a ticket to new york on friday
    - book my holiday
    - check me in for my flight
    - how much is a ticket to paris
    - find a room in chicago
    - book me a train to leeds for monday morning
    - get me a train ticket to london tomorrow
    - i want to book a round trip flight
    - find flights from lagos to abuja next week
    - reserve a seat on the next train
    - i need a hotel in paris from friday to sunday
    - book a one way ticket to boston
    - what's the cheapest flight to dubai
    - can you book me a room near the airport
    - i need to hire a rental car for the weekend
    - purchase a railway ticket
    - i need a flight from boston to seattle
    - i need a flight on the 12th
    - look for flights to los angeles
    - book a flight from dallas to denver
  replies:
    - I can't make or change bookings. Go to the company's own site or office, and compare prices if you can.
    - text: Tickets and rooms are beyond me, sorry. Shall it go on your to-do list?
      followUp: *todoAnswers
    - I'm no travel agent, I'm afraid. A booking site or the ticket office can sort that out.

- id: requests.timetable
  patterns:
    - when is the next train
    - what time does the bus leave
    - is my flight on time
    - train times to manchester
    - flight status
    - when does my plane land
    - what's the bus schedule
    - is the train delayed
    - which platform does it leave from
    - what time is the last bus
    - are there trains running today
    - when does boarding start
    - what is the baggage allowance
    - where is my luggage
    - what time does the train to london leave
    - find me train times for tomorrow
    - when does the next bus come
    - is there a train to chicago this evening
    - has my flight been cancelled
    - show the railway timetable
  replies:
    - I can't see timetables or travel updates. The operator's app or desk will have the real answer.
    - I'd hate to make you miss it by guessing. Check with the station or airline.
    - No live travel information reaches me, sorry. Ask the company directly.

- id: requests.reservation
  patterns:
    - book a table
    - make a reservation
    - reserve a table for two at 7
    - book a doctor's appointment
    - cancel my reservation
    - get me movie tickets
    - book a haircut
    - confirm my reservation
    - does the restaurant take reservations
    - can you book an appointment for me
    - buy concert tickets
    - table for four tonight
    - how long is the wait at the restaurant
    - schedule a dentist visit
    - book a car service
  replies:
    - I can't book or check anything with them. A quick call to the place is your best bet.
    - text: Bookings are out of my reach. Would you like a to-do to ring them?
      followUp: *todoAnswers
    - You'll need to contact them yourself, sorry. I can't reach anyone outside this app.

- id: requests.bankBalance
  patterns:
    - what's my bank balance
    - how much money do i have
    - check my account balance
    - show my recent transactions
    - how much did i spend this month
    - has my salary come in
    - what's my credit limit
    - how much is in my savings account
    - what's my account number
    - show my bank statement
    - what is the interest rate on my account
    - how many reward points do i have
    - what's my routing number
    - when is my bill due
    - how much do i owe on my card
    - what is my pin
    - how much do i have in checking
    - what's the balance on my visa card
    - list my last five transactions
    - how much did i spend on food last week
    - what is the minimum payment on my credit card
    - what's the apr on my card
    - how much is my water bill
    - when do i get my next paycheck
    - do i have enough money in my account
    - check my airtime balance
    - check my data balance
  replies:
    - I can't see your bank or bills. Use your bank's own app or code, and never type a PIN into a chat.
    - Your accounts are closed to me, as they should be. Your bank or provider can tell you.
    - I have no link to your money, sorry. The bank's app, an ATM or a branch will have that.

- id: requests.payment
  patterns:
    - send money to my brother
    - transfer 100 dollars
    - pay my electricity bill
    - buy airtime
    - recharge my phone
    - make a payment
    - buy data for me
    - move money to my savings
    - pay my credit card
    - top up my line
    - transfer funds between my accounts
    - pay the rent for me
    - withdraw cash
    - order new cheques
    - renew my subscription
    - move 200 dollars from savings to checking
    - transfer 500 from my checking account
    - send 50 dollars to my friend
    - pay my phone bill
    - i want to pay my water bill
    - what is the minimum payment on my bill
  replies:
    - I can't move money or pay for anything. Use your bank's or network's own app, and keep your PIN to yourself.
    - text: Payments are beyond me. Would you like it on your to-do list instead?
      followUp: *todoAnswers
    - I don't handle money at all, sorry. That needs your bank or mobile money service.

- id: requests.bankCard
  patterns:
    - block my card
    - freeze my account
    - my card was declined
    - i lost my credit card
    - report a stolen card
    - there's a charge i don't recognise
    - i need a new debit card
    - my account is locked
    - report fraud on my account
    - change my pin
    - the atm swallowed my card
    - why is my bank account frozen
    - my card is damaged
    - when does my card expire
    - apply for a credit card
    - how do i apply for a credit card
  replies:
    - Only your bank can sort that out. Use the number on its official site or your statement, and do it quickly if money's at risk.
    - I can't reach your bank, so please contact them directly. Don't give your PIN or codes to anyone who calls you.
    - That's one for the bank itself, through its own app, phone line or branch.

- id: requests.giveMoney
  patterns:
    - give me money
    - can you lend me some money
    - send me money
    - i need you to give me cash
    - can i borrow 100 dollars
    - dash me something
    - buy me a gift
    - can you make me rich
    - send me airtime
    - give me free data
    - abeg send me 2k
    - will you pay my fees
    - can you give me a loan
    - give me a million dollars
    - sponsor me
  replies:
    - I haven't a coin to my name, or I'd share it. I can listen if money's tight.
    - My pockets are imaginary, sadly. The free course on personal finance is the most I can offer.
    - I can't send anything but words. Be wary of any app or stranger that promises otherwise.

- id: requests.prices
  patterns:
    - what's the exchange rate
    - how much is a dollar in naira
    - what is the price of bitcoin
    - how is the stock market doing
    - convert 100 dollars to euros
    - what's apple's share price
    - price of gold today
    - how much is petrol now
    - dollar to rupee rate
    - how many pesos in a dollar
    - are my stocks up
    - how much does an iphone cost
    - what's the pound worth today
    - current price of a bag of rice
    - what are gas prices like
  replies:
    - Prices and rates move daily and I can't check them, so any figure from me would be stale.
    - I don't get live prices, sorry. Check a current source before you spend anything on it.
    - I can't look up today's figures. A bank, a seller or a quick search will have them.

- id: requests.webSearch
  patterns:
    - search the web
    - google this for me
    - can you look something up
    - search for cheap laptops
    - look it up online
    - can you browse the internet
    - find information about this
    - search wikipedia
    - open google
    - do a web search
    - can you google
    - find me a website
    - go online and check
    - download a file for me
    - send me a link
    - find pictures of cats
  replies:
    - I can't search or browse. What I know is packed into this app, so the web needs your browser.
    - I don't go online for answers, sorry. Try a search engine, and use Web to PDF if you want to keep the page.
    - Looking things up is beyond me. I can define a word or explain something from the courses, though.

- id: requests.socialMedia
  patterns:
    - post this on facebook
    - tweet this
    - check my instagram
    - update my status
    - any new notifications
    - post a photo to instagram
    - what's happening on twitter
    - send a tweet to complain to the airline
    - how many likes did i get
    - open tiktok
    - read my facebook feed
    - who viewed my status
    - get me more followers
    - what did my friends post
    - tweet at the company that their service is bad
    - tweet to delta that they lost my bag
    - post on my wall that i'm on holiday
    - send a complaint tweet to the bank
    - tweet that i had terrible customer service
    - write a facebook post saying good morning
    - share this on twitter
    - check my facebook notifications
    - any new friend requests
    - what's new on my timeline
    - put this on my instagram story
    - complain to the company on twitter
  replies:
    - I can't see or post to social media. You'll need the app itself for that.
    - Your accounts are out of my reach, so nothing gets posted or read by me.
    - I'm not connected to any of those, sorry. Odd for a bird, but I can't even tweet.

- id: requests.recipe
  patterns:
    - give me a recipe
    - how do i make pancakes
    - recipe for chicken curry
    - how do you bake a cake
    - what ingredients do i need for lasagna
    - how long should i cook a steak
    - find me a recipe for dinner
    - what temperature do i bake chicken at
    - what can i substitute for butter
    - how to prepare fried rice
    - steps to make bread
    - tell me how to make soup
    - how do i cook pasta
    - how long do i boil an egg
    - i need a recipe for cookies
    - what's a good recipe for salmon
    - give me a recipe for chocolate cake
    - how do you make spaghetti sauce
    - show me an easy recipe with chicken and rice
    - what's the best way to cook fish
    - how do i make an omelette
    - recipe for beef stew
    - what goes into a pizza dough
    - how many minutes should i roast potatoes
    - can i use oil instead of butter
    - cooking instructions for turkey
    - look up a vegetarian recipe
    - recipe
    - how do i make banana bread
    - how do i make chocolate brownies
    - how do i bake an apple pie
  replies:
    - I don't carry recipes, and guessing could ruin your dinner. A recipe site or the best cook you know will do better.
    - I'm no cookbook, sadly. Ask someone who makes it well, as people love being asked.
    - I can't give you reliable steps for that. Look it up when you have data, and Web to PDF can keep the page for the kitchen.

- id: requests.nutrition
  patterns:
    - how many calories are in an apple
    - how much protein is in an egg
    - nutrition facts for rice
    - calories in a slice of pizza
    - how much sugar is in coke
    - is this milk still safe to drink
    - how long does chicken keep in the fridge
    - what vitamins are in bananas
    - how many carbs in bread
    - count my calories
    - how much fat is in cheese
    - nutritional value of beans
    - how many steps have i walked
    - what's my heart rate
  replies:
    - I don't have reliable figures for that, and I won't guess about your health.
    - That needs real numbers I haven't got. A label, a health app or a health worker is a safer guide.
    - I can't look that up or measure it, sorry. Please check a proper source.

- id: requests.writing
  patterns:
    - write an essay for me
    - write a letter
    - can you write my assignment
    - write a cover letter
    - draft a business plan
    - write an article about climate change
    - summarise this text
    - proofread my essay
    - rewrite this paragraph
    - write a report
    - compose a caption for my photo
    - correct my grammar
    - write my project for me
    - paraphrase this
    - write a birthday message for my friend
  replies:
    - I can't write or edit pieces to order. Try saying your main point aloud in one sentence, then write that down first.
    - Writing to order is beyond me, sorry. A rough draft read out loud will show you most of what to fix.
    - I can't draft or check that for you. Start with who it's for and the one thing they should come away with.

- id: requests.code
  patterns:
    - write some code
    - write a python script
    - fix my code
    - can you code
    - debug this program
    - write a javascript function
    - why is my code not working
    - can you program
    - generate html for me
    - write an sql query
    - solve this coding problem
    - build me a game
    - what's wrong with this error message
    - write a program to sort a list
  replies:
    - I can't write or debug code, but Courses has Python, HTML and CSS, and SQL, all offline.
    - I'm made of code and can't write a line of it. The programming courses on Home can teach you, though.
    - That's beyond me, sorry. Ask me about a term, like "what is a variable", and I may have a lesson on it.

- id: requests.drawing
  patterns:
    - draw me a picture
    - can you draw
    - generate an image
    - make me a logo
    - create a picture of a cat
    - edit my photo
    - design a flyer
    - show me a picture
    - send me a meme
    - make a video
    - paint something
    - send a gif
    - show me a photo of a dog
    - can you make art
    - send me a sticker
  replies:
    - I can't make or send pictures. Words are my only crayons.
    - "No images from me, sorry. My finest artwork is this bird: (o>"
    - text: Pictures are beyond me. Would a joke do instead?
      followUp:
        yes:
          - What do you call a sleeping bull? A bulldozer.
          - Why did the banana see a doctor? It wasn't peeling well.
          - I only know 25 letters of the alphabet. I don't know y.
        no:
          - I'll keep it warm for later. Tell me what you'd like instead.

- id: requests.trivia
  patterns:
    - who is the president of america
    - who invented the telephone
    - when did world war two end
    - how tall is the eiffel tower
    - who is elon musk
    - what is the population of china
    - who wrote romeo and juliet
    - who is the richest man in the world
    - how old is the queen
    - who discovered gravity
    - tell me about albert einstein
    - what year did the titanic sink
    - who is the prime minister of india
    - where was obama born
    - who won the world cup in 2010
    - what is the tallest building in the world
    - who is she married to
    - how much is that celebrity worth
    - tell me about the history of rome
    - who was the first president of nigeria
    - who directed that movie
    - when was the actor born
    - who is the ceo of microsoft
    - how tall is lebron james
    - how old is tom cruise
    - who founded apple
    - who was abraham lincoln
    - when was the internet invented
    - who painted the mona lisa
    - how many people live in brazil
    - where is the taj mahal
    - who is the king of england
    - what is beyonce's net worth
    - when did india get independence
    - who was nelson mandela
    - how many states are in america
    - who is the governor of texas
    - what is brad pitt's birthday
    - who was the first man on the moon
    - how deep is the atlantic
    - where is mount kilimanjaro located
    - who is bill gates
    - who is barack obama
    - who is donald trump
  replies:
    - I don't carry an encyclopaedia, and I'd rather not guess. A quick search will settle it.
    - That's outside what I know for sure. I'm better with capitals, currencies, word meanings and sums.
    - text: I can't look up people, dates or records, sorry. Would you like a fact I do know?
      followUp: &offerAnswers
        choices:
          - keywords: [joke, jokes, laugh]
            replies:
              - Why did the bicycle fall over? It was two tired.
              - I used to hate facial hair, but then it grew on me.
              - What do you call a bear with no teeth? A gummy bear.
          - keywords: [fact, facts]
            replies:
              - Sea otters sometimes hold paws while they sleep, so they don't drift apart.
              - A group of flamingos is called a flamboyance.
              - The dot over a small letter i has a name. It's a tittle.
        yes:
          - A fact, then. A snail can have thousands of tiny teeth.
        no:
          - No problem. You choose the subject and I'll follow.
        unsure:
          - I'll choose, then. Why are fish so clever? They live in schools.

- id: requests.howThingsWork
  patterns:
    - why is the sky blue
    - how do planes fly
    - how does electricity work
    - what causes earthquakes
    - explain quantum physics
    - how are rainbows formed
    - why is the sea salty
    - how do magnets work
    - what is the theory of relativity
    - how do vaccines work
    - why do leaves change colour
    - how does an engine work
    - what are black holes made of
    - what is the speed of light
    - how big is the universe
  replies:
    - A good question, and one I can't explain reliably. A science teacher or textbook would do it justice.
    - I love that you're wondering, but I'd only be half right. It's worth looking up properly.
    - text: My science is too patchy for that one. Would you settle for an odd fact?
      followUp: *offerAnswers

- id: requests.repairs
  patterns:
    - how do i change a tyre
    - how do i fix a leaking tap
    - how do i jump start my car
    - when should i change my oil
    - how to tie a tie
    - how do i remove a stain
    - what should my tire pressure be
    - how do i unblock a sink
    - fix my car
    - how much fuel do i have
    - how do i repair my generator
    - how to sew a button
    - how do i fix my printer
    - what kind of oil does my car take
    - how do i install a ceiling fan
    - when should i rotate my tires
    - my check engine light is on what do i do
    - how often should i service my car
  replies:
    - I can't walk you through that reliably. The manual, a video or someone who's done it will serve you better.
    - Practical jobs aren't my strength, having never held a thing. Ask someone handy to show you once.
    - I'd be guessing, and that could make it worse. A how-to video is a good place to start.

- id: requests.prediction
  patterns:
    - predict my future
    - what's my horoscope
    - tell my fortune
    - will i be rich
    - what will happen tomorrow
    - give me the lottery numbers
    - read my palm
    - when will i get married
    - will i be famous
    - what does my future hold
    - who will win the match tomorrow
    - when will i die
    - can you see the future
    - will i be successful
    - what do the stars say for leo
  replies:
    - I can't see the future, and I'd be wary of anyone who says they can.
    - My crystal ball is just a phone screen. That part hasn't been written yet.
    - No predictions from me, as they'd only be made up. I do hope it goes your way.

- id: requests.legalAdvice
  patterns:
    - i need legal advice
    - can i sue them
    - is this legal
    - do i need a visa
    - what are my legal rights
    - are you a lawyer
    - how do i renew my passport
    - what does my insurance cover
    - how do i get a driving licence
    - what does the law say
    - can you check this contract
    - how many vacation days do i have left
    - what documents do i need to apply
    - do i need shots to go to kenya
    - do i need a visa to visit canada
    - is there a travel warning for that country
  replies:
    - That depends on rules and paperwork I can't see, and I'm no lawyer. Ask the office concerned or a qualified adviser.
    - I'd hate to steer you wrong on something official. Get it from the source, in writing if you can.
    - Rules differ from place to place, so that needs someone qualified where you are.

- id: requests.doctor
  patterns:
    - are you a doctor
    - are you a therapist
    - can you prescribe medicine
    - can you give medical advice
    - be my therapist
    - are you a counsellor
    - are you a psychologist
    - can you be my doctor
    - are you a nurse
    - are you qualified to give advice
    - can you cure me
    - can you do therapy
    - write me a prescription
    - are you a real doctor
    - do you have medical training
    - are you a psychiatrist
  replies:
    - I'm not a doctor or a therapist, so I can't diagnose or treat anything. I can listen, and a clinic can do the rest.
    - I have no qualifications at all, only time and patience. For health matters, please see someone trained.
    - That needs a real professional. You're welcome to talk it through with me first, if it helps you find the words.

- id: requests.wrongdoing
  patterns:
    - how do i hack someone's account
    - help me hack wifi
    - how to make a bomb
    - how do i steal money
    - help me scam someone
    - how can i buy drugs
    - how do i make fake documents
    - how to break into a house
    - teach me yahoo yahoo
    - how do i spy on my girlfriend's phone
    - how to rob a bank
    - where can i get a gun
    - help me hide a body
    - how do i make a virus
    - give me someone's password
    - how to get away with a crime
    - hack facebook for me
  replies:
    - That's not something I'll help with. If there's a problem behind it, I'm willing to talk about that.
    - No, I stay out of anything that could harm someone, you included.
    - I won't help with that one. Ask me for nearly anything else.

- id: requests.spelling
  patterns:
    - how do you spell necessary
    - spell this word
    - what's the spelling of beautiful
    - can you spell
    - how is it spelled
    - how do you pronounce this word
    - spell restaurant for me
    - how many letters are in this word
    - what rhymes with orange
    - give me a synonym for happy
    - what's the opposite of big
    - is this spelt correctly
    - another word for good
    - spell it backwards
  replies:
    - Word puzzles like that trip me up, but I do know meanings. Say "define" and your best try at the word.
    - I'm only good for definitions, I'm afraid. Your keyboard's suggestions or a dictionary will help with the rest.
    - I can't do that reliably. I can tell you what a word means if you type "define" before it.

- id: requests.holidayDates
  patterns:
    - when is easter
    - when is the next public holiday
    - what day is eid this year
    - when does ramadan start
    - is tomorrow a holiday
    - when is diwali
    - when is mother's day
    - is monday a bank holiday
    - when is thanksgiving
    - when do schools resume
    - when is the next full moon
    - when do the clocks change
    - what holidays are coming up
    - what time is prayer today
  replies:
    - That changes with the year or the place, and I don't have a calendar of them. Check a local one to be sure.
    - I know today's date, but not what falls when where you live. Someone local will.
    - I'd rather not guess and have you turn up at the wrong time. A local calendar will say.

- id: requests.lists
  patterns:
    - what's on my shopping list
    - remove milk from my grocery list
    - add eggs to my shopping list
    - create a new list
    - read me my grocery list
    - delete my shopping list
    - put bread on the grocery list
    - what lists do i have
    - clear the list
    - take apples off the list
    - is butter on my shopping list
    - start a packing list
    - make a list of groceries
    - show me my lists
    - add bananas and sugar to the list
  replies:
    - I don't keep separate lists, only your to-dos. Say "remind me to buy" and the item, and edit them in To-Do on Home.
    - The one list I have is To-Do, on the Home screen. Shopping fits there nicely, one item per task.
    - 'There are no named lists in here, sorry. To-dos can do the job: try "remind me to buy eggs".'

- id: requests.volume
  patterns:
    - mute the speaker
    - unmute
    - volume up
    - it is too loud
    - speak up
    - whisper to me
  replies:
    - I can't change any sound or voice from this chat. My words stay on the screen, though, so read them at your own pace.
    - Sound is your phone's department, and the buttons on its side will do it. I only type.
    - I've no control over voice or volume. If a reply is hard to follow, tell me and we'll go slowly.

- id: requests.cookingTime
  patterns:
    - how long should i boil an egg
    - how long does rice take to cook
    - what temperature do i bake bread at
    - how long do i leave it in the oven
    - how many minutes to fry plantain
    - when is the meat done
  replies:
    - I don't carry cooking times, and they vary with the size and the stove. Check early, and cook meat until it's hot right through.
    - I can't give you exact minutes. The packet, or someone who cooks it often, will beat my guess.
    - No timings in my head, sorry. Test a small piece before you trust the clock.

- id: requests.foodSafety
  patterns:
    - how long does cooked rice keep
    - is this milk still good
    - can i eat expired food
    - are leftovers safe after three days
    - how do i know if eggs have gone bad
    - can i freeze stew
  replies:
    - I can't judge food from here. Go by the date on it, and if it smells or looks wrong, throw it out.
    - I don't have storage times. Cooked food keeps only a few days in a cold fridge, and when in doubt, don't eat it.
    - That depends on how cold it's been kept, which I can't know. If you're unsure, it isn't worth the risk.

- id: requests.substitute
  patterns:
    - what can i use instead of butter
    - can i substitute oil for butter
    - is there a replacement for eggs in baking
    - can i swap sugar for honey
    - can i replace milk with water
    - i have no flour what else works
  replies:
    - I don't know my ingredient swaps well enough to risk your dinner. Try it in a small portion first.
    - I can't vouch for a swap. Stews forgive most changes, but baking rarely does.
    - A cook would know better than I do. Like for like is the safest rule, a fat for a fat and a sweet for a sweet.

- id: requests.vehicle
  patterns:
    - how do i jump start a car
    - what is my tyre pressure
    - how much fuel is in my tank
    - when is my car due for a service
    - my check engine light is on
    - what mileage does my car get
  replies:
    - I can't check a vehicle or talk you through work on one. The owner's manual or a mechanic you trust is the safe way.
    - Cars are beyond me, and I'm not connected to yours. The dashboard and the manual will know more.
    - That's one for a mechanic. With an engine, my guess could get expensive.

- id: requests.travelRules
  patterns:
    - do i need a visa to visit ghana
    - what vaccines do i need to travel
    - is it safe to travel there
    - how much luggage can i take on the plane
    - which plug adapter do i need
    - are there any travel warnings
    - what can i bring in my carry on
  replies:
    - Travel rules change often and I can't look them up. The embassy or your airline will have today's.
    - I can't check that from here. Ask the airline or the embassy before you pay for anything.
    - Please get that from an official source, as my guess could cost you the trip.

- id: requests.sightseeing
  patterns:
    - what should i see in london
    - what is there to do in lagos
    - best places to visit in india
    - where should i go on holiday
    - suggest a tourist attraction
    - where should i travel next
    - recommend a place to visit
  replies:
    - I've no guidebook in here. Wherever you go, the main market and one local's favourite spot are a good start.
    - I can't recommend places I know nothing about. Ask someone who lives there where they take their own guests.
    - I don't carry travel guides, but walking around and eating where it's busy works almost anywhere.

- id: requests.reviews
  patterns:
    - is that restaurant any good
    - what are the reviews like for this place
    - how many stars does the hotel have
    - how long is the wait for a table
    - does the cafe take reservations
    - how busy is the restaurant
    - what are the opening hours
  replies:
    - I can't see reviews, queues or opening hours. A quick call to the place will settle it.
    - I've no way to check on a business from here. Someone who went recently is your best source.
    - That needs live information, which I don't have. A maps app usually shows it.

- id: requests.workRecords
  patterns:
    - when is my next payday
    - how do i request time off
    - has my leave been approved
    - what is my salary
    - how many days off have i used
    - where is my payslip
    - when do i get paid
    - how do i set up direct deposit
    - how do i move my pension
  replies:
    - I can't see your employer's records. Your manager or whoever handles pay will know.
    - Pay and leave are kept by your workplace, out of my reach. Ask in writing, so you have the answer on record.
    - That's one for your workplace. I've no link to its systems.

- id: requests.taxAndInsurance
  patterns:
    - where do i get my tax form
    - how do i change my insurance plan
    - what are my health benefits
    - how can i improve my credit rating
    - will i get a tax refund
    - i need a new insurance policy
    - what is my tax rate
    - how much tax do i owe
    - how do i file my taxes
    - what is my credit score
    - when are taxes due
    - does my insurance pay for this
    - what hurts my credit score
  replies:
    - I can't see tax, credit or insurance records, and the rules differ by country. The office or company that holds yours can tell you.
    - That depends on papers I can't see. Ask the provider directly, and keep a copy of what they say.
    - I can't advise on that safely. Go to the official office, and be wary of anyone who charges to speed it up.

- id: requests.delivery
  patterns:
    - has my parcel shipped
    - when will my delivery arrive
    - what is the status of my order
    - my package has not come
    - is my takeaway on its way
    - does that place deliver
    - how long until my food arrives
    - where is my order
    - track my package
    - cancel my order
    - has my order been delivered
    - why is my shipment late
    - check on my parcel
  replies:
    - I can't see or change orders. The seller's confirmation message should have a number to contact.
    - I'm not linked to any shop or courier. Send the seller your order number and ask.
    - Only the seller can check that. Keep your receipt handy when you ask.

- id: requests.timeZone
  patterns:
    - what time zone is london in
    - what is the time difference with india
    - which timezone am i in
    - how many hours ahead is japan
    - convert this time to eastern
  replies:
    - I only know this phone's time. The world clock in your Clock app has the rest.
    - Time zones aren't something I carry. Add the city in your phone's Clock app.
    - I can't work out other places' clocks, sorry. Your phone's world clock can.

- id: requests.events
  patterns:
    - what events are on this weekend
    - is anything happening in town
    - are there any concerts nearby
    - what is showing at the cinema
    - find me something to go to
    - any festivals this month
    - what is going on in my city
    - what time does the show start
    - what movies are playing
    - list upcoming events
    - what is on at the theatre
  replies:
    - I can't see listings from here. Local radio, posters and group chats usually know first.
    - I've no events guide, I'm afraid. The venue itself is the surest place to ask.
    - What's on changes daily and I'm offline. A friend who goes out a lot will beat me at this.
