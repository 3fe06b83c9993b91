- id: films.love
  negatedIntent: films.notFan
  patterns:
    - i love movies
    - i like watching films
    - i'm a movie buff
    - let's talk about movies
    - i watch a lot of films
    - movies are my hobby
    - i enjoy cinema
    - i like film well well
    - i watch movies every weekend
    - i'm really into film
    - i like watching tv
    - i love netflix
    - i enjoy tv shows
    - i like all kinds of movies
    - i love going to the movies
    - i like movies
    - i love watching movies
    - i really enjoy watching tv shows
  replies:
    - A couple of hours in someone else's life is a good deal. What's one you could watch again and again?
    - Lovely. What's the best thing you've seen lately?
    - Then you're the expert here. What's your all time favourite?
  followUp:
    unsure:
      - Too many to choose from. The sign of a real fan.
    other:
      - text: What is it about that one?
        followUp:
          other:
            - That's what makes one stay with you. You've half sold it to me.

- id: films.watching
  patterns:
    - i'm watching a movie
    - i am watching tv
    - just watching netflix
    - i'm watching a show
    - i dey watch film
    - i'm about to watch a film
    - it's movie night
    - i'm going to the cinema
    - i am watching a series
    - i'm going to see a movie tonight
    - we're watching something
    - i'm watching a documentary
    - i'm rewatching an old film
    - just watching television
    - watching a movie
    - i'm watching netflix right now
    - i started a new show
    - i've been watching a series lately
    - i'm watching a movie with my friends
  replies:
    - Ooh, get comfortable. What's it called?
    - Nice. I promise not to talk through it. What's on?
    - Good plan. What did you pick?
  followUp:
    unsure:
      - Choosing can take longer than watching. Give something ten minutes and see.
    other:
      - I hope it's a good one. You'll have to give me the review.

- id: films.watched
  patterns:
    - i watched a movie last night
    - i just saw a film
    - i saw a great movie
    - i went to the cinema yesterday
    - i just finished a series
    - i watched a really good show
    - the movie was amazing
    - i finished the last episode
    - that film made me cry
    - i saw the new movie
    - i watched an interesting documentary
    - the film sweet die
    - i just got back from the movies
    - the ending blew my mind
    - i just saw infinity war
    - i saw the new marvel movie last week
    - i recently watched black panther
    - we watched a film over the weekend
    - the last movie i saw was really good
  replies:
    - Ooh. You can't spoil it for me, so go ahead. What was it about?
    - I get all my films second hand. What was the best part?
    - Tell me more. What stuck with you?
  followUp:
    other:
      - text: I can see why that stayed with you. Would you watch it again?
        followUp:
          yes:
            - That's the real five star review.
          no:
            - Some are only meant for once.

- id: films.bad
  patterns:
    - the movie was boring
    - that film was terrible
    - i hated the ending
    - the show got cancelled
    - someone spoiled the movie
    - the sequel was disappointing
    - i fell asleep during the film
    - my favourite character died
    - the book was better than the movie
    - i didn't like the movie
    - that series is overrated
    - the film no make sense
    - i wasted two hours on that film
    - the last season was awful
  replies:
    - Oh, that's annoying, after you'd given it your time. At least complaining about it is fun.
    - What a letdown. You're free to imagine a better version and call that the real one.
    - Stories have no right to let us down like that. An old favourite should take the taste away.

- id: films.action
  negatedIntent: films.notFan
  patterns:
    - i like action movies
    - i love marvel
    - my favourite movie is avengers
    - i like superhero films
    - i love spider man
    - batman is the best
    - i like black panther
    - i love fast and furious
    - i enjoy kung fu movies
    - i like james bond
    - i love john wick
    - i like war films
    - iron man is my favourite
    - i love mission impossible
    - i love marvel movies
    - i really like action films
    - i'm a big marvel fan
  replies:
    - Big stakes and no paperwork afterwards. Do you go more for the heroes or the villains?
    - Good fun. Who makes those films for you, the hero or the villain?
    - Nothing like watching someone else have a dangerous day. Heroes or villains?
  followUp:
    choices:
      - keywords: [hero, heroes]
        replies:
          - Sound. Somebody has to get up one more time.
      - keywords: [villain, villains]
        replies:
          - They do get the best lines.
    other:
      - One's only ever as good as the other.

- id: films.fantasy
  negatedIntent: films.notFan
  patterns:
    - i love star wars
    - i like sci fi
    - my favourite movie is lord of the rings
    - i love harry potter
    - i like game of thrones
    - i enjoy fantasy films
    - i love stranger things
    - interstellar is my favourite film
    - i like star trek
    - i love inception
    - i'm a doctor who fan
    - i like the matrix
    - i love avatar
    - i like science fiction movies
    - i'm a huge star wars fan
    - harry potter is my favourite
    - i love lord of the rings
  replies:
    - A whole other world to get lost in. Would you want to live there?
    - Those stories stay with people for life. Would you step into it if you could?
    - Good choice. Do you think you'd survive in that world?
  followUp:
    yes:
      - Brave. I'd come along as the talking bird.
    no:
      - Wise. It's much safer from this side of the screen.
    other:
      - A short visit, perhaps, and home before the trouble starts.

- id: films.comedy
  negatedIntent: films.notFan
  patterns:
    - i like comedies
    - i love the office
    - my favourite show is friends
    - i enjoy sitcoms
    - i like funny movies
    - i love mr bean
    - i watch stand up comedy
    - i like parks and rec
    - i watch comedy skits
    - i love brooklyn nine nine
    - i like the big bang theory
    - comedy is my favourite genre
    - i love shows that make me laugh
    - i watch funny videos
    - i've been watching a lot of the office lately
    - i'm rewatching friends
    - i love how i met your mother
    - i like new girl
  replies:
    - Laughing is an excellent use of a screen. Who cracks you up the most?
    - The best ones get funnier when you know what's coming. Who's your favourite?
    - Good medicine, that. Who makes you laugh hardest?
  followUp:
    other:
      - Keep them handy for bad days. It's cheaper than most cures.

- id: films.romance
  negatedIntent: films.notFan
  patterns:
    - i like romantic movies
    - i love rom coms
    - i watch korean dramas
    - i love kdrama
    - titanic is my favourite movie
    - i watch telenovelas
    - i like love stories
    - i watch zee world
    - i love pride and prejudice
    - i enjoy soap operas
    - i like drama series
    - i watch turkish series
    - i watch serials with my mum
    - i love the notebook
  replies:
    - All that trouble, when one honest conversation would fix it. Do they make you cry?
    - Feelings at full volume. Lovely. Are you a crier?
    - It's the longing looks that do it. Do you get teary?
  followUp:
    yes:
      - Good. That means you got your money's worth.
    no:
      - Made of strong stuff. One will get you eventually.
    other:
      - The good ones sneak up on you.

- id: films.horror
  patterns:
    - i like horror movies
    - i love scary films
    - i watched a horror movie
    - i enjoy thrillers
    - i like true crime
    - horror films scare me
    - i love murder mysteries
    - i like zombie movies
    - i watch crime shows
    - i love money heist
    - i like detective series
    - i love breaking bad
    - i hate horror movies
    - i like sherlock
    - i'm not a big fan of horror movies
    - i don't like scary movies
  replies:
    - Those do get the heart going. Can you sleep after one?
    - Tense stuff! Could you watch one alone at night?
    - Everyone in those makes such terrible decisions. Do you sleep all right afterwards?
  followUp:
    yes:
      - Nerves of steel. I'd be hiding behind the battery.
    no:
      - Something silly straight afterwards is the traditional cure.
    other:
      - It's always the small noise in the house afterwards that gets you.

- id: films.animation
  negatedIntent: films.notFan
  patterns:
    - i love anime
    - i watch naruto
    - i like cartoons
    - one piece is the best
    - i love disney movies
    - my favourite movie is the lion king
    - i like pixar films
    - i read manga
    - i love studio ghibli
    - i'm watching anime
    - i like attack on titan
    - i love dragon ball
    - i like animated movies
    - i love tom and jerry
    - i like frozen and moana
    - i like anime
    - i watch a lot of anime
    - i really like disney
  replies:
    - Drawings have no business making people feel that much. Who's your favourite character?
    - Animation can do anything, which is the joy of it. Which character do you love most?
    - Good taste. Which character would you want as a friend?
  followUp:
    other:
      - People's favourites usually say something about them. I'll take that as a good sign.

- id: films.nollywood
  negatedIntent: films.notFan
  patterns:
    - i love nollywood
    - i watch nigerian movies
    - i like bollywood films
    - i watch yoruba movies
    - i love shah rukh khan
    - i like south indian movies
    - i watch africa magic
    - i love hindi movies
    - i like aki and pawpaw
    - i watch ghanaian films
    - i love tamil cinema
    - 3 idiots is my favourite movie
    - i like old nollywood films
    - i watch kannywood
  replies:
    - Nobody leaves those short of drama. Who's your favourite actor?
    - Films with their whole heart showing. Who do you always watch?
    - Those are best with a room full of people commenting. Which star do you like most?
  followUp:
    other:
      - Some people can carry a film with one look. It's good to have one you'd watch in anything.

- id: films.binge
  patterns:
    - i binge watched a whole season
    - i can't stop watching this show
    - i'm addicted to a series
    - i watched tv all day
    - just one more episode
    - i'm hooked on this drama
    - i stayed up watching netflix
    - i'm waiting for the next season
    - i watch big brother
    - i love reality tv
    - i'm catching up on my shows
    - i watch bigg boss
    - i've been watching the bachelor
    - i like cooking shows
  replies:
    - They build those things to be impossible to leave. What's got you hooked?
    - Ah, you're in deep. What keeps you watching?
    - "\"Just one more\" is television's greatest trick. What's the pull?"
  followUp:
    other:
      - That would do it. Blink now and then, and stretch between episodes.

- id: films.recommend
  repeatable: true
  patterns:
    - recommend a movie
    - what should i watch
    - suggest a good film
    - any good series
    - what movie should i watch tonight
    - i need something to watch
    - give me a show recommendation
    - which film i fit watch
    - what's a good family movie
    - know any good movies
    - suggest something on netflix
    - i can't decide what to watch
    - what's worth watching
    - recommend an inspiring film
  replies:
    - '"The Boy Who Harnessed the Wind" is a true story about a schoolboy in Malawi who builds a windmill. People love it.'
    - Try "3 Idiots". It's funny, and it has a lot to say about exams.
    - '"Queen of Katwe", about a girl in Kampala who takes up chess. Good for the whole family.'
    - '"Spirited Away", if you fancy something strange and beautiful.'

- id: films.videos
  patterns:
    - i'm watching youtube
    - i watch a lot of youtube videos
    - i'm listening to a podcast
    - i like podcasts
    - i'm watching tiktoks
    - i watch reels
    - i'm looking at memes
    - i love memes
    - i follow some youtubers
    - i watch tutorials online
    - i saw a funny video
    - i'm watching random videos
    - i like watching vlogs
    - i watch streamers
    - i'm really into podcasts lately
    - just watching youtube
    - watching videos on youtube
    - i listen to a lot of podcasts
  replies:
    - One leads to another, and suddenly it's dark outside. What's the best one you've come across lately?
    - There's no bottom to that well. What kind do you like?
    - I miss all of those, living offline. What's a good one you've found?
  followUp:
    other:
      - Sounds like a fine use of a few minutes. Pass it on to someone who needs it.

- id: films.notFan
  patterns:
    - i don't really watch much tv
    - i don't watch movies
    - i'm not a big movie person
    - i don't have time for tv
    - i'm not into anime
    - i don't like superhero movies
    - i haven't seen that movie
    - i've never seen star wars
    - i don't have netflix
    - i rarely go to the cinema
    - i don't like romantic films
    - i don't own a television
    - i haven't watched anything lately
    - i'm not a fan of reality shows
  replies:
    - Think of all the hours you've saved. What do you do to unwind?
    - Fair enough. I haven't seen a single thing myself. What do you enjoy instead?
    - Nobody can watch everything. What's more your kind of fun?
  followUp:
    other:
      - That sounds like a good use of an evening.

- id: films.favourite
  patterns:
    - my favourite movie is the princess bride
    - my favorite film is forrest gump
    - my favourite show is psych
    - the best movie ever is the godfather
    - my favourite series is suits
    - my all time favourite movie is gladiator
    - i really like the greatest showman
    - my favourite tv show is probably grey's anatomy
    - i love jurassic park
    - my favourite actor is denzel washington
    - i love pirates of the caribbean
    - my favourite film would have to be shawshank redemption
    - i love prison break
    - i've seen that movie ten times
  replies:
    - A favourite says a lot about a person. What do you love about it?
    - Good to know. What makes that your pick?
    - I'll never get to watch, so sell it to me. What's so good?
  followUp:
    other:
      - That would keep me coming back too. Some things only get better with rewatching.
