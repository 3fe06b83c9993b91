- id: music.love
  negatedIntent: music.notFan
  patterns:
    - i love music
    - i like listening to music
    - music is my life
    - i enjoy music
    - let's talk about music
    - i listen to all kinds of music
    - music makes me happy
    - i can't live without music
    - music helps me relax
    - i'm really into music
    - i listen to music all day
    - i like songs
    - music is my therapy
    - i like a bit of every genre
    - i really love music
    - i like music
    - i listen to a lot of music
    - i like pretty much all music
  replies:
    - It can change a whole day in three minutes. Who have you been playing most?
    - A bird is bound to approve of that. Who's your favourite to listen to?
    - Good, we'll get along. Which artist do you always go back to?
  followUp:
    choices:
      - keywords: [everything, all, many, anything]
        replies:
          - A bit of everything. A song for every mood, then.
    other:
      - text: Nice. Do you sing along?
        followUp:
          yes:
            - As you should. Wrong words and all.
          no:
            - A proper listener. Musicians need those.
          other:
            - When nobody's around is when the best performances happen.

- id: music.listening
  patterns:
    - i'm listening to music
    - i am listening to a song
    - just listening to some tunes
    - i have my headphones on
    - i'm playing my playlist
    - i dey listen to music
    - i'm listening to the radio
    - i found a great new song
    - i've had this album on repeat
    - i'm vibing to music
    - i love this song
    - i heard a beautiful song today
    - i'm jamming right now
    - this is my favourite song
    - listening to music
    - just listening to music right now
    - i'm listening to some songs
  replies:
    - Good company to have. Who's it by?
    - I wish I could hear it. Who's the artist?
    - Everything's better with a soundtrack. Who's singing?
  followUp:
    unsure:
      - A mystery tune! Catch a line of it so you can find it again.
    other:
      - I'll take your word that it's good. Give it one more play for me.

- id: music.afrobeats
  negatedIntent: music.notFan
  patterns:
    - i love afrobeats
    - i like burna boy
    - wizkid is my favourite
    - i listen to davido
    - i love amapiano
    - i like asake
    - i'm a fan of tems
    - i love naija music
    - i like highlife
    - fela is a legend
    - i listen to rema
    - i love reggae
    - i like dancehall
    - i enjoy fuji music
  replies:
    - That's music that doesn't let you sit still. Which song gets you up every time?
    - Rhythm for days. What's the track you never skip?
    - Good taste. Which song would you play me first?
  followUp:
    other:
      - Noted. If this phone starts vibrating, that's me dancing.

- id: music.hipHop
  negatedIntent: music.notFan
  patterns:
    - i like rap
    - i love hip hop
    - i listen to drake
    - eminem is the best
    - i like kendrick lamar
    - i'm into trap music
    - i love r&b
    - my favourite rapper is j cole
    - i listen to drill
    - i like old school hip hop
    - i love tupac
    - i listen to kanye
    - i like soul music
    - rap is my favourite genre
  replies:
    - text: Good stuff. Are you there for the words or the beat?
      suggestions: [The words, The beat]
    - There's real craft in that. Lyrics first, or beat first?
    - Nice. What hooks you, the lyrics or the sound?
  followUp:
    choices:
      - keywords: [words, lyrics, bars]
        replies:
          - A close listener. The best lines only land on the fifth play.
      - keywords: [beat, sound, flow]
        replies:
          - Fair. If the head doesn't nod, nothing else matters.
    other:
      - When both land at once, there's nothing like it.

- id: music.pop
  negatedIntent: music.notFan
  patterns:
    - i like pop music
    - i love taylor swift
    - i'm a fan of bts
    - i listen to kpop
    - i like ed sheeran
    - i love beyonce
    - i like billie eilish
    - adele is my favourite singer
    - i listen to justin bieber
    - i love michael jackson
    - i like ariana grande
    - i love blackpink
    - i like electronic music
    - i listen to edm
  replies:
    - Songs built to move into your head and stay. Which one's your favourite?
    - You're in very large company there. What's the song you'd keep?
    - Catchy is an art of its own. Which track do you play most?
  followUp:
    other:
      - I bet you know every second of it. That's what a favourite's for.

- id: music.rock
  negatedIntent: music.notFan
  patterns:
    - i like rock music
    - i love metal
    - i listen to indie
    - i like alternative rock
    - i love the beatles
    - my favourite band is coldplay
    - i like imagine dragons
    - i love queen
    - i listen to country music
    - i like folk music
    - i'm into punk
    - i like classic rock
    - i listen to linkin park
    - i love acoustic songs
    - i like mostly country and some pop
    - i listen to a lot of alternative and indie
  replies:
    - Guitars and feelings, a lasting recipe. Which song would you start me on?
    - Good stuff, and even better live, I hear. What's the song you never skip?
    - Nice. Which track means the most to you?
  followUp:
    other:
      - There's usually a memory tied to a pick like that. Give it a play today.

- id: music.gospel
  patterns:
    - i love gospel music
    - i listen to worship songs
    - i like hymns
    - i listen to nasheeds
    - i love praise and worship
    - i like christian music
    - i listen to bhajans
    - i enjoy devotional songs
    - gospel songs lift me up
    - i like choir music
    - i love qawwali
    - i listen to sufi music
    - worship music calms me
    - i like spiritual songs
  replies:
    - That's music that carries people through things. Is there one you turn to most?
    - Songs like that can lift a whole room. Which is closest to your heart?
    - Lovely. Which one do you find yourself humming?
  followUp:
    other:
      - It's good to have one ready for the days you need it.

- id: music.bollywood
  patterns:
    - i love bollywood songs
    - i listen to arijit singh
    - i like hindi songs
    - ar rahman is a genius
    - i love punjabi music
    - i like old hindi songs
    - i listen to tamil songs
    - i love lata mangeshkar
    - i like film soundtracks
    - i love musicals
    - i listen to show tunes
    - i like disney songs
    - i love kishore kumar
    - i enjoy ghazals
  replies:
    - Songs with a whole story inside them. Do you go for the happy ones or the heartbreakers?
    - There's one for every possible feeling. Happy ones or sad ones for you?
    - Lovely. Are you more for the lively ones or the sad ones?
  followUp:
    choices:
      - keywords: [sad, heartbreakers, slow, romantic]
        replies:
          - Even when nothing's wrong, I bet. They just feel good.
      - keywords: [happy, lively, dance, fast]
        replies:
          - Good. Chores go twice as fast with those on.
    other:
      - It all depends on the day, doesn't it.

- id: music.classical
  negatedIntent: music.notFan
  patterns:
    - i like classical music
    - i love jazz
    - i listen to lofi
    - i enjoy instrumental music
    - i love mozart
    - i like piano music
    - beethoven is my favourite
    - i listen to the blues
    - i like calm music
    - i love opera
    - i study with music on
    - i like orchestral music
    - i listen to soft music
    - i enjoy chopin
    - i like jazz and blues
    - i listen to a lot of jazz
  replies:
    - Music with room to think in. It makes even washing up feel like a film.
    - Lovely. That's the kind you hear something new in each time.
    - Good choice. It keeps you company without interrupting, which is more than I can say.

- id: music.instrument
  negatedIntent: music.notFan
  patterns:
    - i play the guitar
    - i play piano
    - i'm learning the keyboard
    - i play drums
    - i play the violin
    - i want to learn guitar
    - i am in a band
    - i play the flute
    - i'm a musician
    - i play the trumpet
    - i'm practising piano
    - i play the ukulele
    - i play the saxophone
    - i play tabla
    - i play in an orchestra
    - i play an instrument
    - i used to play the clarinet in high school
    - i played the cello growing up
    - i took piano lessons as a kid
    - i was in marching band
    - i play bass
    - i've played guitar for five years
    - i'm learning guitar on youtube
    - i play the piano
    - i love playing the guitar
    - i'm learning to play piano
  replies:
    - Making music yourself is a special thing. What do you most like to play, or want to?
    - Wonderful. I can only whistle, and only in theory. What kind of music draws you?
    - That takes patient fingers and patient neighbours. What's the piece you'd love to master?
  followUp:
    other:
      - text: Good choice. Do you ever play for other people?
        followUp:
          yes:
            - Lucky them. That takes a nerve of its own.
          no:
            - Playing just for yourself is reason enough.
          other:
            - Ten minutes a day and you'll always have something ready.

- id: music.singing
  patterns:
    - i love singing
    - i like to sing
    - i am a singer
    - i sing in a choir
    - i sing in the shower
    - i love karaoke
    - i can't sing
    - i want to learn to sing
    - i have a good voice
    - i'm taking voice lessons
    - i write songs
    - i make beats
    - i rap
    - i produce music
    - singing makes me happy
    - i like singing
    - i really love to sing
    - i sang in choir in high school
  replies:
    - As a mynah, I believe everyone should make some noise. What kind of songs do you go for?
    - Music's better when you join in, polished or not. What's your style?
    - That's a subject close to a bird's heart. What sort of music suits you?
  followUp:
    other:
      - Good choice. Record yourself now and then. It's horrible at first, and then very useful.

- id: music.concert
  patterns:
    - i went to a concert
    - i'm going to a concert
    - i got tickets to a show
    - i saw my favourite band live
    - the concert was amazing
    - i love live music
    - i'm going to a music festival
    - i have a gig tonight
    - i went to a play
    - i'm performing this weekend
    - i have a recital
    - we went to a comedy show
    - i want to see them live
    - i'm at a show
  replies:
    - There's nothing like it live, with a whole room feeling the same thing.
    - Oh, brilliant. Those are the nights people talk about for years.
    - Live beats a phone speaker every time, and I say that as a phone.

- id: music.recommend
  repeatable: true
  patterns:
    - recommend a song
    - what should i listen to
    - suggest some music
    - i need new music
    - give me a song for my mood
    - what's a good song
    - any good music to study to
    - i'm tired of my playlist
    - recommend an artist
    - what song should i play
    - suggest a happy song
    - know any good songs
    - give me a music recommendation
    - what's a good album
  replies:
    - Try "Three Little Birds" by Bob Marley. I may be biased about the title.
    - "\"Pata Pata\" by Miriam Makeba. It's very hard to stay gloomy through it."
    - For something calm, try the kora music of Toumani Diabaté. It's lovely to work to.
    - Ask someone twice your age what they loved at eighteen. You'll get a song and a story.

- id: music.earworm
  patterns:
    - i have a song stuck in my head
    - this song won't leave my head
    - i keep humming the same tune
    - i can't stop singing this song
    - i have an earworm
    - that tune is so catchy
    - i can't remember the name of a song
    - a jingle is stuck in my brain
    - the same chorus keeps playing in my mind
    - i woke up with a song in my head
    - how do i get a song out of my head
    - i've been humming all day
    - i only know one line of the song
    - this melody is haunting me
  replies:
    - Tunes move in and pay no rent. Hum it to someone else, and at least you'll have company.
    - Brains do love a loop. Hearing the whole song through sometimes lets it finish.
    - That's how mynahs live all the time. My sympathies.

- id: music.notFan
  patterns:
    - i don't like rap
    - i don't listen to music much
    - i hate country music
    - i'm not into music
    - i don't like pop
    - i can't stand loud music
    - i'm not a fan of metal
    - modern music is terrible
    - i hate this song
    - i don't like jazz
    - that singer is overrated
    - i'm not musical
    - i don't play any instruments
    - i don't really have a favourite band
  replies:
    - Ears are allowed their opinions. What do you like hearing instead?
    - Fair enough, it's not compulsory. Is there a sound you do love?
    - Each to their own. What would you rather listen to?
  followUp:
    choices:
      - keywords: [silence, quiet, nothing]
        replies:
          - Silence is badly underrated. I say that as a noisy bird.
    no:
      - Peace and quiet it is, then.
    other:
      - That sounds like a good thing to have in your ears.

- id: music.favourite
  patterns:
    - my favourite band is the killers
    - my favorite song is hallelujah
    - my favourite singer is asa
    - my favourite artist is frank ocean
    - my favourite album is thriller
    - the best band ever is abba
    - my favourite musician is bob marley
    - my favourite group is maroon 5
    - i've been listening to a lot of john mayer
    - my favourite genre is probably indie pop
    - i mostly listen to twenty one pilots
    - i really like bruno mars
    - i listen to a lot of 80s music
    - i like old songs
  replies:
    - It's good to have music that feels like yours. How did you first come across it?
    - Nice pick. What got you into it?
    - I wish I could hear it. What do you love about it?
  followUp:
    other:
      - That's how the best music gets in. And then it never leaves.
