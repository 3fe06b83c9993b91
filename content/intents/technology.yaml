- id: technology.powerCut
  patterns:
    - there is no light
    - the power is out
    - nepa has taken light
    - we have a power cut
    - no electricity since morning
    - light no dey
    - there's a blackout
    - load shedding again
    - the current has gone
    - we haven't had power for days
    - i'm sitting in the dark
    - no fuel for the generator
    - the power keeps going off
    - they don carry light
    - the generator has spoilt
    - nepa don take light again
    - there's been no light for three days
    - the electricity went out again
  replies:
    - Ugh, and always at the worst moment. Dim your screen to stretch the battery. Has it been off long?
    - That's so frustrating. At least I don't need a socket just yet. Has it been long?
    - Oh no. Everything takes twice the effort without power. Has it been out for a while?
  followUp:
    yes:
      - text: That's exhausting. How's your battery holding up?
        followUp:
          choices:
            - keywords: [low, dying, bad, almost]
              replies:
                - Then save it for calls. I'll keep.
          other:
            - Flight mode will stretch it, and I work fine that way.
    no:
      - Then here's hoping it's a short one. Keep the fridge shut, if you have one.
    other:
      - I hope it's back soon, and stays.

- id: technology.powerBack
  patterns:
    - the light is back
    - up nepa
    - power is back
    - they brought the light
    - electricity has been restored
    - light don come
    - the current came back
    - we finally have power
    - we've had light all day
    - the internet is back
    - my network is working again
    - i finally have data
    - my phone is working again
    - the water is back
  replies:
    - Hooray! Make the most of it before it changes its mind.
    - One of life's great small joys. Long may it last.
    - Welcome back to modern life! Quick, do everything.

- id: technology.noData
  patterns:
    - i have no data
    - my data has finished
    - data is too expensive
    - i'm out of airtime
    - my data don finish
    - i can't afford data
    - my data runs out so fast
    - how do i save data
    - i need to recharge
    - my net pack is over
    - i have no credit on my phone
    - i'm low on data
    - my bundle expired
    - how can i make my data last
  replies:
    - Data does vanish like water in sand. Turning off auto downloads and background data helps, and I work without any.
    - That's a pain. Luckily I run without it, and so do the courses and the Library.
    - Video is usually the big eater, so save that for free wifi. Meanwhile, I work just fine offline.

- id: technology.network
  patterns:
    - the network is bad
    - my internet is slow
    - the wifi is not working
    - i have no signal
    - network no dey
    - my connection keeps dropping
    - the internet is down
    - it keeps buffering
    - my wifi is terrible
    - there's no service here
    - the network is so frustrating
    - nothing is loading
    - my calls keep cutting
    - net is very slow
    - my wifi keeps cutting out
    - the internet here is so bad
    - my network is very poor today
  replies:
    - Few things test a person like a loading circle. Switching flight mode on and off sometimes shakes it awake.
    - Maddening. It's often better near a window or early in the morning. I work without it, at least.
    - Ugh. Give it a few minutes and a restart. You've got me in the meantime, signal or not.

- id: technology.battery
  patterns:
    - my battery is low
    - my phone is about to die
    - my battery drains fast
    - i'm on five percent
    - i can't find my charger
    - my phone won't charge
    - battery don low
    - how do i save battery
    - my charger is broken
    - i need to charge my phone
    - my phone is dying
    - my power bank is empty
    - my battery doesn't last
    - i forgot my charger
  replies:
    - Dim the screen and switch on battery saver. If you need to go, I'll keep.
    - The modern emergency! Flight mode stretches what's left, and I still work in it.
    - Save what you have for anything important. Our chat will be right where you left it.

- id: technology.brokenPhone
  patterns:
    - my phone is broken
    - i cracked my screen
    - my phone fell in water
    - my phone is so slow
    - my phone keeps hanging
    - my phone don spoil
    - my laptop crashed
    - my computer won't start
    - my laptop is broken
    - i dropped my phone
    - my phone keeps restarting
    - my computer is so slow
    - my phone is overheating
    - the printer isn't working
    - i hate my phone
    - my laptop died in the middle of my assignment
    - i broke my phone
    - my phone stopped working
    - my computer died
  replies:
    - Oh no, and so much of life runs through those things. Back up what you can, and get a price before agreeing to any repair.
    - That's a real headache. Switching it off for a while is the first thing to try, and a repairer your friends trust is the second.
    - Ugh. On behalf of gadgets everywhere, I apologise. I hope it's a cheap fix.

- id: technology.storage
  patterns:
    - my phone is full
    - i have no storage space
    - my memory is full
    - how do i free up space
    - i lost all my files
    - i deleted my photos by mistake
    - i forgot to save my work
    - my document disappeared
    - i lost my contacts
    - storage almost full
    - i have too many photos
    - my memory card is corrupted
    - how do i back up my phone
    - my files got wiped
  replies:
    - Files are such a worry. Look in the bin or recently deleted folder first, since things linger there and take up room too.
    - Ugh, storage. Whatever matters most, keep it in two places from now on, like a memory card and the phone.
    - That's a nuisance. Check the downloads and chat media folders. It's amazing what ends up in there.

- id: technology.newPhone
  patterns:
    - i got a new phone
    - i bought a laptop
    - i want a new phone
    - which phone should i buy
    - i'm getting an iphone
    - i just got new headphones
    - android or iphone
    - i need a new laptop
    - i upgraded my phone
    - i love gadgets
    - i got a tablet
    - i built a pc
    - i like technology
    - what's the best cheap phone
  replies:
    - Gadgets are exciting. For my money, a battery that lasts beats every fancy feature.
    - Ooh, I take a personal interest in these things. The best one is the one that does your jobs and leaves you some money.
    - Shiny things! Whatever you carry, protect it. Floors are undefeated.

- id: technology.screenTime
  patterns:
    - i'm addicted to my phone
    - i spend too much time on social media
    - i can't stop scrolling
    - how do i reduce screen time
    - tiktok is wasting my time
    - i'm always on my phone
    - social media makes me feel bad
    - i want to quit instagram
    - my phone distracts me
    - i deleted social media
    - i press phone too much
    - i keep doomscrolling
    - i play games too much
    - i need a break from my phone
    - i waste hours on my phone every day
  replies:
    - Those apps are built to be hard to leave, so it isn't just you. Keeping the phone in another room beats willpower.
    - Awkward advice from someone who lives in one, but time away from the phone does people good. Start with meals and bedtime.
    - Turn off the notifications and hide the worst app in a folder. Then decide what you'd like the time for.

- id: technology.socialMedia
  patterns:
    - i'm scrolling through instagram
    - i am on facebook
    - i'm chatting on whatsapp
    - just browsing the internet
    - i'm on twitter
    - i posted a picture
    - my post went viral
    - i like social media
    - i'm just on my phone
    - i want more followers
    - nobody liked my post
    - i'm on reddit
    - i dey press phone
    - i use snapchat a lot
  replies:
    - The endless scroll. It's a funny place, where the numbers never say much about the people.
    - Ah, the whole world in your hand, all talking at once. It's quieter in here.
    - It can be good fun in small helpings. The best bit is usually a message from someone you really know.

- id: technology.account
  patterns:
    - my account was hacked
    - someone hacked my whatsapp
    - i'm locked out of my account
    - i can't log in
    - my facebook got hacked
    - how do i make a strong password
    - someone is using my account
    - my account got blocked
    - how do i stay safe online
    - someone is impersonating me
    - i lost access to my email
    - how do i protect my account
    - i clicked a suspicious link
    - i forgot my email password
  replies:
    - Use only the service's own recovery and security pages, and never share a code with anyone. Two step verification is worth turning on.
    - Account trouble is stressful. Secure your email first, since it unlocks the rest. A few random words make a strong password.
    - Go through the official app to reset things, and don't pay anyone who offers to help. Warn your friends if someone else may have got in.

- id: technology.gaming
  patterns:
    - i like video games
    - i'm a gamer
    - i love gaming
    - i'm playing a video game
    - i play games on my phone
    - i have a playstation
    - i play xbox
    - i've been gaming all day
    - i play on pc
    - i love nintendo
    - i dey play game
    - i like rpgs
    - i play online games with friends
    - video games are my hobby
    - i love video games
    - i play a lot of video games
    - playing video games
    - i like to play games on my computer
  replies:
    - A gamer! What are you playing these days?
    - Nice. Which game has eaten most of your hours?
    - Good fun. What's your favourite?
  followUp:
    other:
      - text: And are you any good at it?
        followUp:
          yes:
            - I'd expect nothing less. Go easy on the beginners.
          no:
            - Having fun badly is still having fun.
          other:
            - Modest. That usually means yes.

- id: technology.namedGame
  patterns:
    - i play fifa
    - i love minecraft
    - i play call of duty
    - i'm playing pubg
    - i like fortnite
    - i play free fire
    - i love zelda
    - i play candy crush
    - i like gta
    - i play league of legends
    - i love pokemon
    - i play mario kart
    - i play efootball
    - i like roblox
    - i play super smash bros
    - i play overwatch
    - i've been playing a lot of fortnite
    - i'm playing minecraft
    - i like playing fifa
  replies:
    - That one's swallowed a lot of people's evenings. Do you play alone or with friends?
    - Ah, "just five more minutes" in game form. Solo or with friends?
    - Good pick. Is it better alone or with company?
  followUp:
    choices:
      - keywords: [alone, solo, myself]
        replies:
          - Your own pace and nobody to blame. Peaceful.
      - keywords: [friends, company, brother, online, together]
        replies:
          - That's the best way. The shouting is half the game.
    other:
      - Whichever it is, may your battery hold out.

- id: technology.whichToBuy
  patterns:
    - which phone is the best
    - what laptop should i get
    - mac or windows
    - is samsung better than apple
    - recommend a cheap phone
    - what is a good computer for students
    - which brand is best
    - what phone should i buy
    - which tablet is good
    - is this phone worth buying
    - which phone has the best battery
  replies:
    - I don't follow models or prices. Fix your budget first, then favour battery life, storage and easy repairs.
    - I take no side among brands. Ask someone who has used theirs for a year, as they'll know its faults.
    - The best one is the one you can afford and get repaired nearby.
