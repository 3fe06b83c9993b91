- id: sports.fan
  negatedIntent: sports.notFan
  patterns:
    - i love sports
    - i like playing sports
    - i'm into sports
    - i am an athlete
    - i watch a lot of sport
    - let's talk about sports
    - i'm very sporty
    - i played sports in high school
    - sports are my thing
    - i enjoy outdoor games
    - i'm on a team
    - i like all kinds of sports
    - i love the olympics
    - i do intramural sports
  replies:
    - Good for the heart, in both senses. Which sport's your favourite?
    - I'm more of a spectator, and I can't even see. Which one do you love most?
    - Nice! If you could only keep one sport, which would it be?
  followUp:
    other:
      - text: Good pick. Is it more fun to play or to watch?
        followUp:
          choices:
            - keywords: [play, playing]
              replies:
                - That's the spirit. Nothing beats being in it.
            - keywords: [watch, watching]
              replies:
                - All of the drama and none of the bruises. Wise.
          other:
            - A bit of each keeps you humble about the professionals.

- id: sports.notFan
  patterns:
    - i don't like sports
    - i hate football
    - i'm not into sports
    - i am bad at sports
    - i don't watch football
    - sports are boring
    - i'm not athletic
    - i don't follow any team
    - i no dey watch ball
    - i don't play any sport
    - i don't like cricket
    - i was always picked last
    - i'm not a sports person
    - i don't understand the fuss about football
  replies:
    - Think of all the heartbreak you've been spared. What's more your thing?
    - That frees up a lot of weekends. What do you enjoy instead?
    - It's not for everyone. What would you rather be doing?
  followUp:
    other:
      - That sounds good, and nobody loses on penalties.

- id: sports.cricket
  negatedIntent: sports.notFan
  patterns:
    - i love cricket
    - i play cricket
    - i'm watching the ipl
    - kohli is my favourite
    - i support csk
    - dhoni is the best
    - i am a fast bowler
    - we play gully cricket
    - i'm an rcb fan
    - india is playing pakistan
    - i like test cricket
    - i'm a batsman
    - cricket is my favourite sport
    - i'm watching a cricket match
    - i like cricket
    - i love playing cricket
    - i watch a lot of cricket
  replies:
    - Cricket! Nothing happens, and then everything does. Do you prefer the batting or the bowling?
    - A game that can turn on one ball. Are you more for batting or bowling?
    - Ah, a cricket person. Batting or bowling, which do you love more?
  followUp:
    choices:
      - keywords: [batting, bat, batsman]
        replies:
          - Everyone wants to bat. There's no sound like one off the middle.
      - keywords: [bowling, bowl, bowler]
        replies:
          - A thinker! Flying stumps are hard to beat.
    other:
      - An all rounder at heart, then.

- id: sports.basketball
  negatedIntent: sports.notFan
  patterns:
    - i play basketball
    - i love basketball
    - i watch the nba
    - i'm a lakers fan
    - lebron is the best
    - i like shooting hoops
    - jordan or lebron
    - i had basketball practice
    - steph curry is my favourite
    - i went to a basketball game
    - basketball is my favourite sport
    - i'm a point guard
    - i can almost dunk
    - i played pickup basketball
    - i like basketball
    - i played basketball in high school
    - i love playing basketball with friends
  replies:
    - Great game, and the last two minutes can take a week. Which do you love more, a dunk or a long three?
    - Basketball never sits still, does it? Dunks or three pointers?
    - Nice. What's sweeter to you, a big dunk or a clean three?
  followUp:
    choices:
      - keywords: [dunk, dunks]
        replies:
          - Only two points, but it feels like ten.
      - keywords: [three, threes, pointers]
        replies:
          - That swish is one of sport's best noises.
    other:
      - They all look good when it's your side.

- id: sports.running
  negatedIntent: sports.notFan
  patterns:
    - i like running
    - i went for a run
    - i jog every morning
    - i'm training for a marathon
    - i ran five kilometres
    - i run track
    - i love jogging
    - i'm going for a run
    - i did cross country
    - i ran a half marathon
    - i am a sprinter
    - i just got back from a jog
    - i started running
    - running clears my head
    - i run about 3 miles a day
    - i love running
    - i went running this morning
    - i like to run
  replies:
    - Good for you! The hardest stretch is from the bed to the door. Do you enjoy it during, or only after?
    - All you need is a road and some stubbornness. Is the best bit during or after?
    - Impressive. Be honest, do you like the running or the having run?
  followUp:
    choices:
      - keywords: [during, running, both]
        replies:
          - A true runner. The rest of the world is baffled and a bit jealous.
      - keywords: [after, having, finished]
        replies:
          - Most honest runners say the same. That glow is earned.
    other:
      - Whatever gets you out there. Your heart's grateful.

- id: sports.swimming
  patterns:
    - i love swimming
    - i went swimming
    - i'm learning to swim
    - i swim every week
    - i am on the swim team
    - i'm going to the pool
    - i like to swim
    - i can't swim
    - i swam in the river
    - swimming is my favourite exercise
    - i want to learn swimming
    - i like surfing
    - i love being in the water
    - i go diving
    - i like swimming
    - i went swimming today
    - i swam in high school
  replies:
    - Water's the closest people get to flying, I'm told. Always best with someone nearby who swims well.
    - Swimming's a skill for life, at any age. I'll stay on the side, since phones and water have history.
    - There's nothing like cool water on a hot day. I'd last about two seconds, myself.

- id: sports.racket
  negatedIntent: sports.notFan
  patterns:
    - i play tennis
    - i like badminton
    - i play table tennis
    - i love volleyball
    - i play ping pong
    - i'm on the volleyball team
    - i play netball
    - i like golf
    - i play handball
    - i watch tennis
    - i play squash
    - i like bowling
    - i play ultimate frisbee
    - i played badminton today
    - i like playing tennis
    - i played volleyball in high school
    - i love tennis
    - my favourite sport is volleyball
  replies:
    - That one's all timing, and much harder than it looks. Are you competitive about it?
    - Good game. Does it bring out your competitive side?
    - Fun! Do you take it seriously?
  followUp:
    yes:
      - I thought so. There's no such thing as a friendly.
    no:
      - Just for the joy of it. That's how you keep your friends.
    other:
      - A little rivalry does make it sweeter.

- id: sports.contact
  patterns:
    - i play rugby
    - i like american football
    - i watch the nfl
    - i love baseball
    - i play hockey
    - i like kabaddi
    - i'm watching the super bowl
    - i play softball
    - i follow college football
    - i play lacrosse
    - i love ice hockey
    - i watch formula one
    - i like motor racing
    - i'm a rugby fan
  replies:
    - That's not one for the faint hearted. How did you get into it?
    - Plenty of drama in that sport. What got you hooked?
    - Nice. Who got you started on it?
  followUp:
    other:
      - That's often how it goes. One day you're curious, and the next you have opinions on tactics.

- id: sports.combat
  patterns:
    - i do karate
    - i like boxing
    - i train in taekwondo
    - i watch wrestling
    - i love wwe
    - i do martial arts
    - i'm learning judo
    - i watch ufc
    - i have a black belt
    - i want to learn self defence
    - i do kickboxing
    - i like mma
    - i practise kung fu
    - i was a wrestler
  replies:
    - Remind me to stay on your good side. What do you like about it?
    - There's a lot more thinking in that than people realise. What drew you in?
    - That world runs on discipline. What's the appeal for you?
  followUp:
    other:
      - I can see that. My own best move is switching off.

- id: sports.cycling
  patterns:
    - i like cycling
    - i ride my bike every day
    - i went for a bike ride
    - i love mountain biking
    - i like skateboarding
    - i go skiing
    - i love snowboarding
    - i'm learning to ride a bicycle
    - i like roller skating
    - i went ice skating
    - i cycle to work
    - i ride horses
    - i love riding my motorbike
    - i like longboarding
    - i went skiing over the break
    - i like to ski in the winter
    - i went snowboarding last weekend
    - i love biking
  replies:
    - Speed and fresh air, a fine combination. Had any spectacular falls?
    - That must feel like freedom. Have you taken many tumbles?
    - Sounds exhilarating. Ever come off?
  followUp:
    yes:
      - And you got back up. That's the entry fee, I suppose.
    no:
      - Skill or luck, may it continue. Look after that head.
    other:
      - It's all part of the story. Look after that head, though.

- id: sports.competition
  patterns:
    - i have a match tomorrow
    - i have a tournament this weekend
    - i'm trying out for the team
    - i have a race coming up
    - i'm nervous about my game
    - we play the final on saturday
    - i have a competition soon
    - i have practice today
    - it's sports day
    - i'm competing next week
    - we have inter house sports
    - i have trials tomorrow
    - i'm training for a contest
    - i entered a competition
  replies:
    - Good luck! Nerves are just your body turning up early. Sleep well and trust your practice.
    - Exciting! Think about the first thing you have to do, and let the rest follow.
    - Go and enjoy it. Warm up properly, and tell me how it went.
