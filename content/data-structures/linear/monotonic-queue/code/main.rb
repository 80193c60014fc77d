# Kolejka monotoniczna: maksimum każdego okna złożonego z k kolejnych liczb.
# Wejście: n i k, a potem n liczb całkowitych.
# Wyjście: maksima kolejnych okien w jednym wierszu.

class MonotonicQueue
  Candidate = Struct.new(:position, :value)

  def initialize
    # Wartości kandydatów maleją, a okno to numery od @left do @right - 1.
    @candidates = []
    @left = 0
    @right = 0
  end

  def empty?
    @candidates.empty?
  end

  def add_value(value)
    # Starszy element, który nie jest większy, nie będzie już potrzebny.
    @candidates.pop until empty? || @candidates.last.value > value
    @candidates.push(Candidate.new(@right, value))
    @right += 1
  end

  def remove_oldest
    raise IndexError, "queue is empty" if empty?

    # Najstarszy element okna mógł zostać wyparty już wcześniej.
    @candidates.shift if @candidates.first.position == @left
    @left += 1
  end

  def maximum
    raise IndexError, "queue is empty" if empty?

    @candidates.first.value
  end
end

def find_window_maxima(values, k)
  queue = MonotonicQueue.new
  maxima = []
  values.each_with_index do |value, i|
    queue.remove_oldest if i >= k
    queue.add_value(value)
    maxima << queue.maximum if i >= k - 1
  end
  maxima
end

def main
  _n, k, *values = $stdin.read.split.map(&:to_i)
  puts find_window_maxima(values, k).join(" ")
end

main if __FILE__ == $PROGRAM_NAME
