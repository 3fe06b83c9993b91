- id: books.love
  negatedIntent: books.notReader
  patterns:
    - i love reading
    - i like books
    - i enjoy reading novels
    - reading is my hobby
    - i'm a bookworm
    - i read a lot
    - let's talk about books
    - i like to read in my free time
    - i love libraries
    - i read every night
    - i have too many books
    - books are my escape
    - i like fiction
    - i listen to audiobooks
    - i like reading
    - i love to read
    - i really love books
    - i read all the time
  replies:
    - A reader! I knew I liked you. What's a book you'd press on anyone?
    - So you've lived a few extra lives. Which book has stayed with you most?
    - Lovely. What's the best thing you've read lately?
  followUp:
    unsure:
      - Asking a reader for one book is a bit cruel, I admit.
    other:
      - text: What did you love about it?
        followUp:
          other:
            - That's what a good book does. There are stories in the Library here too, if you ever run out.

- id: books.reading
  patterns:
    - i'm reading a book
    - i am reading a novel
    - just reading
    - i started a new book
    - i'm in the middle of a great book
    - i can't put this book down
    - i dey read novel
    - i bought a new book
    - i'm halfway through a story
    - i borrowed a book from the library
    - i am rereading my favourite book
    - i've been reading all afternoon
    - i'm curled up with a book
    - i'm reading something interesting
    - reading a book
    - i'm reading a really good book right now
    - i'm currently reading a novel
  replies:
    - Ooh. What's it about?
    - One of the best ways to spend an hour. What's the book?
    - I'm flattered you looked up from it. What's it about?
  followUp:
    other:
      - text: Sounds like one to sink into. Would you recommend it so far?
        followUp:
          yes:
            - Then I won't keep you from it for long.
          no:
            - Life's short. You're allowed to abandon it.
          other:
            - Give it a few more chapters and let me know.

- id: books.finished
  patterns:
    - i finished my book
    - i just read a great book
    - i finished a novel today
    - that book made me cry
    - i read a whole book in a day
    - the book was amazing
    - i'm sad my book ended
    - i just finished the last chapter
    - that book changed my life
    - i read ten books this year
    - i loved the ending of the book
    - i finally finished reading it
    - i read a good story
    - i completed the trilogy
  replies:
    - There's a special daze after a good read. What stayed with you?
    - It's like saying goodbye to people, isn't it? What was the best part?
    - Lovely. What will you remember most?
  followUp:
    other:
      - That's worth passing on. Tell a friend, so you've someone to talk about it with.

- id: books.fiction
  negatedIntent: books.notReader
  patterns:
    - i like fantasy books
    - i love mystery novels
    - i read romance novels
    - i like science fiction books
    - i love agatha christie
    - i read the harry potter books
    - i like brandon sanderson
    - i enjoy historical fiction
    - i love jane austen
    - i read stephen king
    - i like the hunger games
    - i read on wattpad
    - i love percy jackson
    - i like comics
    - my favourite book is the alchemist
  replies:
    - That's the kind of reading that steals your bedtime. Do you ever peek at the ending?
    - Good choice. Are you ever tempted to skip to the last page?
    - Proper page turners. Do you peek ahead?
  followUp:
    yes:
      - Scandalous! Though it does let you enjoy the journey calmly.
    no:
      - A person of honour. The author thanks you.
    other:
      - I won't tell the author either way.

- id: books.literature
  patterns:
    - i love chinua achebe
    - i read things fall apart
    - i like chimamanda
    - i love african literature
    - i'm reading shakespeare
    - i like wole soyinka
    - i enjoy the classics
    - i love poetry
    - i read tagore
    - i like dickens
    - my favourite book is to kill a mockingbird
    - i read half of a yellow sun
    - i like r k narayan
    - i love maya angelou
  replies:
    - That's writing people keep going back to. What speaks to you in it?
    - Good company to keep. What do you like about the writing?
    - Words like that seem to change as you get older. What drew you in?
  followUp:
    other:
      - That's a good reason to read anything. Try it again in five years and see what's moved.

- id: books.nonfiction
  patterns:
    - i like self help books
    - i read biographies
    - i enjoy non fiction
    - i read business books
    - i'm reading atomic habits
    - i like history books
    - i read rich dad poor dad
    - i like motivational books
    - i read about psychology
    - i love learning about history
    - i like reading about science
    - i read the newspaper every day
    - i love learning about space
    - i'm interested in philosophy
  replies:
    - A curious mind! What's one thing you've learnt that stuck?
    - The real world does have good material. What's the best idea you've picked up?
    - Nice. Teach me something. What's stayed with you?
  followUp:
    unsure:
      - It'll come back when you need it. It usually does.
    other:
      - That's worth knowing. Telling someone, as you just did, is how it stays.

- id: books.notReader
  patterns:
    - i don't like reading
    - i hate books
    - i never read
    - reading is boring
    - i want to read more
    - how do i build a reading habit
    - i can't finish a book
    - i have no time to read
    - i'm a slow reader
    - i haven't read a book in years
    - i'm not much of a reader
    - how can i read faster
    - books make me sleepy
    - i don't read much
  replies:
    - It may just be the wrong books. Try something short that you'd really enjoy, and drop it if it bores you.
    - Five minutes a day is a perfectly good amount. The stories in the Library here are a gentle way in.
    - No guilt needed. If you fancy a small taste, say "tell me a story".

- id: books.recommend
  repeatable: true
  patterns:
    - recommend a book
    - what should i read
    - suggest a good novel
    - i need a new book
    - any good books
    - what book should i read next
    - give me a book recommendation
    - which book is worth reading
    - suggest a short book
    - i'm looking for something to read
    - what's a good book for beginners
    - know any good novels
    - which book i fit read
    - name a book everyone should read
  replies:
    - "\"Things Fall Apart\" by Chinua Achebe. It's short, and it stays with people for life."
    - Try "Malgudi Days" by R. K. Narayan. Small stories, just right for a bus ride.
    - '"Born a Crime" by Trevor Noah is funny and moving, and his mother steals the book.'
    - For something free right now, the Library here has stories that need no data.

- id: books.writing
  patterns:
    - i like writing
    - i write poems
    - i'm writing a novel
    - i want to be a writer
    - i write short stories
    - i keep a journal
    - i love creative writing
    - i have a blog
    - i'm working on a book
    - i write in my diary
    - i wrote a poem today
    - i write fan fiction
    - writing is my passion
    - i want to publish a book
    - i love writing
    - i like to write stories
    - i write poetry sometimes
  replies:
    - A writer! That takes some courage. What do you like to write about?
    - Making something from a blank page is a small miracle. What's your subject?
    - Lovely. What do you find yourself writing about most?
  followUp:
    other:
      - text: There's plenty to say about that. Do you let anyone read it?
        followUp:
          yes:
            - That's brave, and it's how writers grow.
          no:
            - That's fine. Some writing does its job just by being written.
          other:
            - One kind, honest reader is all you need to begin with.

- id: books.block
  patterns:
    - i have writer's block
    - i don't know what to write
    - i'm out of ideas
    - i can't finish my story
    - give me a writing prompt
    - i have no inspiration to write
    - my writing is bad
    - how do i become a better writer
    - i'm staring at a blank page
    - i have a creative block
    - how can i be more creative
    - i need a story idea
    - how do i start a story
    - i don't know what to draw
  replies:
    - Make the worst version you can, on purpose, for ten minutes. Something usable nearly always sneaks in.
    - Try this one. Someone comes home and finds the door already open, and they're delighted.
    - Borrow from life. Take one thing you saw or overheard today and work out what happened just before.

- id: books.favourite
  patterns:
    - my favorite book is ender's game
    - my favourite book is probably the hobbit
    - my favourite author is tolkien
    - my favourite novel is jane eyre
    - the best book i've read is the kite runner
    - my favourite series of books is narnia
    - my favourite writer is dan brown
    - my all time favourite book is little women
    - i really liked the book thief
    - my favourite book would have to be 1984
    - i love the great gatsby
    - my favourite poem is by rumi
    - i've read that book three times
    - my favourite story is the little prince
  replies:
    - A favourite like that becomes part of you. What do you love about it?
    - Good pick. Why that one?
    - Readers never choose those lightly. What makes it special?
  followUp:
    other:
      - That's a good reason to keep it close. Lend it only to people who return things.
