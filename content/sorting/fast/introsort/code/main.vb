' Sortowanie introspektywne: porządkuje liczby całkowite niemalejąco.
' Wejście: n, a potem n liczb.
' Wyjście: posortowane liczby w jednym wierszu.
Option Strict On

Imports System
Imports System.Globalization

Module Program
    Private Const InsertionThreshold As Integer = 16

    Sub Introsort(values As Integer())
        If values.Length > 1 Then
            Dim logarithm As Double = Math.Log(values.Length, 2)
            Dim depthLimit As Integer = 2 * CInt(Math.Floor(logarithm))
            SortRange(values, 0, values.Length - 1, depthLimit)
        End If
    End Sub

    ' Sortuje fragment od left do right włącznie.
    Private Sub SortRange(values As Integer(), left As Integer,
                          right As Integer, depthLimit As Integer)
        If right - left + 1 <= InsertionThreshold Then
            InsertionSort(values, left, right)
        ElseIf depthLimit = 0 Then
            ' Dalsze podziały groziłyby czasem kwadratowym.
            HeapSort(values, left, right)
        Else
            Dim split As Integer = PartitionRange(values, left, right)
            SortRange(values, left, split, depthLimit - 1)
            SortRange(values, split + 1, right, depthLimit - 1)
        End If
    End Sub

    ' Podział Hoare'a. Zwraca ostatni indeks lewej części.
    Private Function PartitionRange(values As Integer(), left As Integer,
                                    right As Integer) As Integer
        Dim middle As Integer = left + (right - left) \ 2
        ' Po tych trzech krokach mediana z trzech leży pośrodku.
        OrderPair(values(left), values(middle))
        OrderPair(values(middle), values(right))
        OrderPair(values(left), values(middle))
        Dim pivot As Integer = values(middle)
        Dim i As Integer = left
        Dim j As Integer = right
        Do
            While values(i) < pivot
                i += 1
            End While
            While values(j) > pivot
                j -= 1
            End While
            If i >= j Then
                Return j
            End If
            SwapValues(values(i), values(j))
            i += 1
            j -= 1
        Loop
    End Function

    Private Sub OrderPair(ByRef first As Integer, ByRef second As Integer)
        If first > second Then
            SwapValues(first, second)
        End If
    End Sub

    Private Sub HeapSort(values As Integer(), left As Integer, right As Integer)
        Dim count As Integer = right - left + 1
        For parent As Integer = left + count \ 2 - 1 To left Step -1
            SiftDown(values, parent, left, right)
        Next
        For last As Integer = right To left + 1 Step -1
            SwapValues(values(left), values(last))
            SiftDown(values, left, left, last - 1)
        Next
    End Sub

    Private Sub SiftDown(values As Integer(), parent As Integer,
                         left As Integer, right As Integer)
        Do
            ' Korzeń kopca ma indeks left, więc od niego liczymy pozycje.
            Dim child As Integer = left + 2 * (parent - left) + 1
            If child < right AndAlso values(child + 1) > values(child) Then
                child += 1
            End If
            If child > right OrElse values(parent) >= values(child) Then
                Return
            End If
            SwapValues(values(parent), values(child))
            parent = child
        Loop
    End Sub

    Private Sub InsertionSort(values As Integer(), left As Integer,
                              right As Integer)
        For i As Integer = left + 1 To right
            Dim key As Integer = values(i)
            Dim j As Integer = i
            While j > left AndAlso values(j - 1) > key
                values(j) = values(j - 1)
                j -= 1
            End While
            values(j) = key
        Next
    End Sub

    Private Sub SwapValues(ByRef first As Integer, ByRef second As Integer)
        Dim saved As Integer = first
        first = second
        second = saved
    End Sub

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim count As Integer = Integer.Parse(tokens(0))
        Dim values(count - 1) As Integer
        For i As Integer = 0 To count - 1
            values(i) = Integer.Parse(tokens(i + 1))
        Next

        Introsort(values)

        Console.WriteLine(String.Join(" ", values))
    End Sub
End Module
