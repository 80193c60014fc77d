# Zegary Lamporta i wektorowe: nadają znaczniki zdarzeniom n procesów.
# Wejście: n, m, q, potem m zdarzeń (proces, numer wysłania lub -1) i q par.
# Wyjście: znaczniki zdarzeń, a dla pary x y: TAK, gdy x poprzedza y, lub NIE.

NO_SOURCE = -1

class LamportClock
  def initialize
    @time = 0
  end

  # Zwraca znacznik, który przy wysyłaniu dołączamy do wiadomości.
  def record_event
    @time += 1
  end

  def receive_message(timestamp)
    @time = [@time, timestamp].max
    record_event
  end
end

class VectorClock
  def initialize(process, process_count)
    @process = process
    # Licznik i mówi, ile zdarzeń procesu i należy do naszej przeszłości.
    @counters = Array.new(process_count, 0)
  end

  def record_event
    @counters[@process] += 1
    # Kopia chroni znacznik przed dalszymi zmianami zegara.
    @counters.dup.freeze
  end

  def receive_message(timestamp)
    @counters = @counters.zip(timestamp).map(&:max)
    record_event
  end
end

def happened_before?(first, second)
  first != second && first.zip(second).all? { |a, b| a <= b }
end

def read_numbers
  gets.split.map(&:to_i)
end

def main
  n, event_count, query_count = read_numbers
  lamport_clocks = Array.new(n) { LamportClock.new }
  vector_clocks = Array.new(n) { |process| VectorClock.new(process, n) }
  times = []
  vectors = []
  event_count.times do
    process, source = read_numbers
    if source == NO_SOURCE
      times << lamport_clocks[process].record_event
      vectors << vector_clocks[process].record_event
    else
      times << lamport_clocks[process].receive_message(times[source])
      vectors << vector_clocks[process].receive_message(vectors[source])
    end
    puts [times.last, *vectors.last].join(" ")
  end
  query_count.times do
    x, y = read_numbers
    puts happened_before?(vectors[x], vectors[y]) ? "TAK" : "NIE"
  end
end

main if __FILE__ == $PROGRAM_NAME
