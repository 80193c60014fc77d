# Przydział procesora: symulacja FCFS, SJF, SRTF i Round Robin.
# Wejście: n i kwant, potem n par (zgłoszenie, praca) w kolejności zgłoszeń.
# Wyjście: dla każdej strategii wiersz z czasami oczekiwania procesów.

POLICIES = %i[fcfs sjf srtf round_robin].freeze

# Nazwę `Process` zajmuje wbudowany moduł.
ProcessInfo = Struct.new(:arrival, :burst)

def admit_arrivals(processes, time, pending, ready)
  while pending.any? && processes[pending.first].arrival <= time
    ready << pending.shift
  end
end

def take_process(ready, remaining, policy)
  return ready.shift if %i[fcfs round_robin].include?(policy)

  # Remis wygrywa mniejszy numer, czyli wcześniejsze zgłoszenie.
  ready.delete(ready.min_by { |id| [remaining[id], id] })
end

# Zwraca czasy oczekiwania procesów podanych w kolejności zgłoszeń.
def schedule_processes(processes, policy, quantum)
  remaining = processes.map(&:burst)
  waiting_times = Array.new(processes.size, 0)
  pending = processes.each_index.to_a
  ready = []
  time = 0
  until ready.empty? && pending.empty?
    if ready.empty?
      time = processes[pending.first].arrival
      admit_arrivals(processes, time, pending, ready)
    end
    current = take_process(ready, remaining, policy)

    duration = remaining[current]
    if policy == :round_robin
      duration = [duration, quantum].min
    elsif policy == :srtf && pending.any?
      duration = [duration, processes[pending.first].arrival - time].min
    end
    time += duration
    remaining[current] -= duration

    # Nowe procesy stają w kolejce przed wywłaszczonym.
    admit_arrivals(processes, time, pending, ready)
    if remaining[current].positive?
      ready << current
    else
      process = processes[current]
      waiting_times[current] = time - process.arrival - process.burst
    end
  end
  waiting_times
end

def main
  n, quantum = gets.split.map(&:to_i)
  processes = Array.new(n) { ProcessInfo.new(*gets.split.map(&:to_i)) }
  POLICIES.each do |policy|
    puts schedule_processes(processes, policy, quantum).join(" ")
  end
end

main if __FILE__ == $PROGRAM_NAME
