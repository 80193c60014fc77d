// Lista dwukierunkowa, cykliczna, z wartownikiem.
// Wejście: n i q, a potem q poleceń wstawiania i usuwania numerów od 1 do n.
// Wyjście: usunięte numery (lub BRAK), potem lista od przodu i od tyłu.
#include <iostream>
#include <string>
#include <utility>
#include <vector>

template <typename T>
class DoublyLinkedList {
public:
    struct Node {
        T value;
        Node* previous;
        Node* next;
    };

    DoublyLinkedList() = default;
    // Węzły pamiętają adres wartownika, więc domyślna kopia byłaby błędna.
    DoublyLinkedList(const DoublyLinkedList&) = delete;
    DoublyLinkedList& operator=(const DoublyLinkedList&) = delete;

    ~DoublyLinkedList() {
        Node* node = sentinel_.next;
        while (node != &sentinel_) {
            delete std::exchange(node, node->next);
        }
    }

    bool empty() const { return sentinel_.next == &sentinel_; }
    Node* first() { return empty() ? nullptr : sentinel_.next; }
    Node* last() { return empty() ? nullptr : sentinel_.previous; }
    const Node* sentinel() const { return &sentinel_; }

    Node* insert_after(Node* previous, T value) {
        Node* node = new Node{std::move(value), previous, previous->next};
        node->previous->next = node;
        node->next->previous = node;
        return node;
    }

    Node* insert_before(Node* next, T value) {
        return insert_after(next->previous, std::move(value));
    }

    Node* push_front(T value) {
        return insert_after(&sentinel_, std::move(value));
    }

    Node* push_back(T value) {
        return insert_before(&sentinel_, std::move(value));
    }

    // Zwraca pierwszy węzeł o podanej wartości albo nullptr.
    Node* find(const T& value) {
        for (Node* v = sentinel_.next; v != &sentinel_; v = v->next) {
            if (v->value == value) {
                return v;
            }
        }
        return nullptr;
    }

    // Dzięki wartownikowi każdy węzeł ma obu sąsiadów.
    T remove(Node* node) {
        T value = std::move(node->value);
        node->previous->next = node->next;
        node->next->previous = node->previous;
        delete node;
        return value;
    }

private:
    Node sentinel_{T{}, &sentinel_, &sentinel_};
};

using List = DoublyLinkedList<int>;
// Pod indeksem x leży węzeł z numerem x, więc nie trzeba go szukać.
using NodeIndex = std::vector<List::Node*>;

void run_removal(List& list, NodeIndex& nodes, List::Node* node) {
    if (!node) {
        std::cout << "BRAK\n";
        return;
    }
    nodes[node->value] = nullptr;
    std::cout << list.remove(node) << '\n';
}

void run_command(List& list, NodeIndex& nodes) {
    std::string command;
    int x, y;
    std::cin >> command;
    if (command == "push_front") {
        std::cin >> x;
        nodes[x] = list.push_front(x);
    } else if (command == "push_back") {
        std::cin >> x;
        nodes[x] = list.push_back(x);
    } else if (command == "insert_after") {
        std::cin >> y >> x;
        nodes[x] = list.insert_after(nodes[y], x);
    } else if (command == "insert_before") {
        std::cin >> y >> x;
        nodes[x] = list.insert_before(nodes[y], x);
    } else if (command == "find") {
        std::cin >> x;
        std::cout << (list.find(x) ? "TAK\n" : "NIE\n");
    } else if (command == "remove") {
        std::cin >> x;
        run_removal(list, nodes, nodes[x]);
    } else if (command == "pop_front") {
        run_removal(list, nodes, list.first());
    } else if (command == "pop_back") {
        run_removal(list, nodes, list.last());
    }
}

int main() {
    int n, command_count;
    std::cin >> n >> command_count;
    List list;
    NodeIndex nodes(n + 1);
    for (int i = 0; i < command_count; ++i) {
        run_command(list, nodes);
    }
    const auto* end = list.sentinel();
    for (const auto* node = end->next; node != end; node = node->next) {
        std::cout << node->value << (node->next != end ? " " : "");
    }
    std::cout << '\n';
    for (const auto* node = end->previous; node != end; node = node->previous) {
        std::cout << node->value << (node->previous != end ? " " : "");
    }
    std::cout << '\n';
}
