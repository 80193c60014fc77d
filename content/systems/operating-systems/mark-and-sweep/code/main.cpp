// Sterta z odśmiecaniem metodą „oznacz i zamieć”.
// Wejście: c, r, q, a potem q poleceń: new, root i b, field a i b lub gc.
// Wyjście: dla new adres obiektu albo -1, dla gc liczba zwolnionych obiektów.
#include <array>
#include <cstddef>
#include <iostream>
#include <string>
#include <vector>

constexpr int null_address = -1;

class MarkSweepHeap {
public:
    MarkSweepHeap(int capacity, int root_count)
        : cells_(capacity), roots_(root_count, null_address) {
        sweep_cells();
    }

    void set_root(int index, int target) { roots_[index] = target; }

    void set_field(int address, int index, int target) {
        cells_[address].fields[index] = target;
    }

    // Zwraca null_address, gdy całą stertę zajmują żywe obiekty.
    int allocate_object() {
        if (free_list_.empty() && collect_garbage() == 0) {
            return null_address;
        }
        int address = free_list_.back();
        free_list_.pop_back();
        cells_[address] = Cell{};
        return address;
    }

    // Zwraca liczbę zwolnionych obiektów.
    std::size_t collect_garbage() {
        std::size_t free_before = free_list_.size();
        mark_reachable();
        sweep_cells();
        return free_list_.size() - free_before;
    }

private:
    struct Cell {
        std::array<int, 2> fields{null_address, null_address};
        bool marked = false;
    };

    void mark_reachable() {
        std::vector<int> stack;
        auto mark_targets = [&](const auto& targets) {
            for (int address : targets) {
                // Bit sprawia, że nawet obiekt z cyklu trafia na stos raz.
                if (address != null_address && !cells_[address].marked) {
                    cells_[address].marked = true;
                    stack.push_back(address);
                }
            }
        };
        mark_targets(roots_);
        while (!stack.empty()) {
            int address = stack.back();
            stack.pop_back();
            mark_targets(cells_[address].fields);
        }
    }

    void sweep_cells() {
        // Przydzielamy z końca listy, więc tam ma leżeć najmniejszy adres.
        free_list_.clear();
        const int capacity = static_cast<int>(cells_.size());
        for (int address = capacity - 1; address >= 0; --address) {
            if (!cells_[address].marked) {
                free_list_.push_back(address);
            }
            cells_[address].marked = false;
        }
    }

    std::vector<Cell> cells_;
    std::vector<int> roots_;
    std::vector<int> free_list_;
};

int main() {
    int capacity, root_count, command_count;
    std::cin >> capacity >> root_count >> command_count;
    MarkSweepHeap heap(capacity, root_count);
    for (int i = 0; i < command_count; ++i) {
        std::string command;
        std::cin >> command;
        if (command == "new") {
            std::cout << heap.allocate_object() << '\n';
        } else if (command == "root") {
            int index, target;
            std::cin >> index >> target;
            heap.set_root(index, target);
        } else if (command == "field") {
            int address, index, target;
            std::cin >> address >> index >> target;
            heap.set_field(address, index, target);
        } else {
            std::cout << heap.collect_garbage() << '\n';
        }
    }
}
