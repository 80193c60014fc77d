# Wybór zajęć: najliczniejszy zbiór rozłącznych przedziałów [początek, koniec).
# Wejście: n, a potem n par „początek koniec”.
# Wyjście: liczba wybranych zajęć, a pod nią ich przedziały.

Activity = Struct.new(:start, :end)

def select_activities(activities)
  selected = []
  last_end = -Float::INFINITY
  # Najwcześniejszy koniec zostawia najwięcej czasu następnym zajęciom.
  activities.sort_by(&:end).each do |activity|
    # Równość jest dozwolona: koniec nie należy do przedziału.
    if activity.start >= last_end
      selected << activity
      last_end = activity.end
    end
  end
  selected
end

def main
  count, *times = $stdin.read.split.map(&:to_i)
  pairs = times.each_slice(2).first(count)
  selected = select_activities(pairs.map { |pair| Activity.new(*pair) })
  puts selected.size
  selected.each { |activity| puts "#{activity.start} #{activity.end}" }
end

main if __FILE__ == $PROGRAM_NAME
