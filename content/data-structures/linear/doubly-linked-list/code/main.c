// Lista dwukierunkowa, cykliczna, z wartownikiem.
// Wejście: n i q, a potem q poleceń wstawiania i usuwania numerów od 1 do n.
// Wyjście: usunięte numery (lub BRAK), potem lista od przodu i od tyłu.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

typedef struct Node {
    int value;
    struct Node *previous;
    struct Node *next;
} Node;

typedef struct {
    Node sentinel;
} DoublyLinkedList;

// Węzły pamiętają adres wartownika, więc listy nie wolno potem kopiować.
void init_list(DoublyLinkedList *list) {
    list->sentinel = (Node){0, &list->sentinel, &list->sentinel};
}

bool is_empty(const DoublyLinkedList *list) {
    return list->sentinel.next == &list->sentinel;
}

Node *get_first(const DoublyLinkedList *list) {
    return is_empty(list) ? NULL : list->sentinel.next;
}

Node *get_last(const DoublyLinkedList *list) {
    return is_empty(list) ? NULL : list->sentinel.previous;
}

Node *insert_after(Node *previous, int value) {
    Node *node = malloc(sizeof *node);
    if (node == NULL) {
        exit(EXIT_FAILURE);
    }
    *node = (Node){value, previous, previous->next};
    node->previous->next = node;
    node->next->previous = node;
    return node;
}

Node *insert_before(Node *next, int value) {
    return insert_after(next->previous, value);
}

Node *push_front(DoublyLinkedList *list, int value) {
    return insert_after(&list->sentinel, value);
}

Node *push_back(DoublyLinkedList *list, int value) {
    return insert_before(&list->sentinel, value);
}

// Dzięki wartownikowi każdy węzeł ma obu sąsiadów.
int remove_node(Node *node) {
    int value = node->value;
    node->previous->next = node->next;
    node->next->previous = node->previous;
    free(node);
    return value;
}

// Zwraca pierwszy węzeł o podanej wartości albo NULL.
Node *find_node(const DoublyLinkedList *list, int value) {
    const Node *end = &list->sentinel;
    for (Node *node = end->next; node != end; node = node->next) {
        if (node->value == value) {
            return node;
        }
    }
    return NULL;
}

void free_list(DoublyLinkedList *list) {
    Node *node = list->sentinel.next;
    while (node != &list->sentinel) {
        Node *next = node->next;
        free(node);
        node = next;
    }
    init_list(list);
}

static int read_number(void) {
    int number;
    if (scanf("%d", &number) != 1) {
        exit(EXIT_FAILURE);
    }
    return number;
}

static void run_removal(Node *nodes[], Node *node) {
    if (node == NULL) {
        puts("BRAK");
        return;
    }
    nodes[node->value] = NULL;
    printf("%d\n", remove_node(node));
}

static void run_command(DoublyLinkedList *list, Node *nodes[],
                        const char *command) {
    Node *inserted = NULL;
    if (strcmp(command, "push_front") == 0) {
        inserted = push_front(list, read_number());
    } else if (strcmp(command, "push_back") == 0) {
        inserted = push_back(list, read_number());
    } else if (strcmp(command, "insert_after") == 0) {
        Node *previous = nodes[read_number()];
        inserted = insert_after(previous, read_number());
    } else if (strcmp(command, "insert_before") == 0) {
        Node *next = nodes[read_number()];
        inserted = insert_before(next, read_number());
    } else if (strcmp(command, "find") == 0) {
        puts(find_node(list, read_number()) != NULL ? "TAK" : "NIE");
    } else if (strcmp(command, "remove") == 0) {
        run_removal(nodes, nodes[read_number()]);
    } else if (strcmp(command, "pop_front") == 0) {
        run_removal(nodes, get_first(list));
    } else if (strcmp(command, "pop_back") == 0) {
        run_removal(nodes, get_last(list));
    }
    if (inserted != NULL) {
        nodes[inserted->value] = inserted;
    }
}

static void print_both_directions(const DoublyLinkedList *list) {
    const Node *end = &list->sentinel;
    for (const Node *node = end->next; node != end; node = node->next) {
        printf("%d%s", node->value, node->next != end ? " " : "");
    }
    putchar('\n');
    for (const Node *node = end->previous; node != end; node = node->previous) {
        printf("%d%s", node->value, node->previous != end ? " " : "");
    }
    putchar('\n');
}

int main(void) {
    int n = read_number();
    int command_count = read_number();
    // nodes[x] to węzeł z numerem x, więc nie trzeba go szukać.
    Node **nodes = calloc((size_t)n + 1, sizeof *nodes);
    if (nodes == NULL) {
        return EXIT_FAILURE;
    }
    DoublyLinkedList list;
    init_list(&list);
    char command[16];
    for (int i = 0; i < command_count && scanf("%15s", command) == 1; i++) {
        run_command(&list, nodes, command);
    }
    print_both_directions(&list);
    free_list(&list);
    free(nodes);
    return EXIT_SUCCESS;
}
