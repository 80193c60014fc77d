# Szeregowanie jednodniowych zadań z terminami: plan o największym zysku.
# Wejście: n, a potem n par „termin zysk” (liczby dodatnie).
# Wyjście: łączny zysk, a pod nim numery zadań w kolejności wykonywania.

Job = Struct.new(:id, :deadline, :profit)

# Zwraca ostatni wolny dzień nie późniejszy niż day albo wartownika 0.
def find_free_day(parents, day)
  until parents[day] == day
    # Skracamy ścieżkę, żeby następne szukanie trwało krócej.
    parents[day] = parents[parents[day]]
    day = parents[day]
  end
  day
end

# Zwraca wybrane zadania w kolejności wykonywania.
def schedule_jobs(jobs)
  n = jobs.size
  slots = Array.new(n + 1)
  parents = (0..n).to_a
  jobs.sort_by(&:profit).reverse_each do |job|
    # Na n zadań wystarczy n dni, więc dalsze terminy obcinamy.
    day = find_free_day(parents, [job.deadline, n].min)
    next if day.zero?

    slots[day] = job
    parents[day] = day - 1
  end
  slots.compact
end

def main
  n, *numbers = $stdin.read.split.map(&:to_i)
  jobs = Array.new(n) { |id| Job.new(id, *numbers.shift(2)) }
  schedule = schedule_jobs(jobs)
  puts schedule.sum(&:profit)
  puts schedule.map(&:id).join(' ')
end

main if __FILE__ == $PROGRAM_NAME
