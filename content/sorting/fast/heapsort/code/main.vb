' Sortowanie przez kopcowanie: porządkuje liczby całkowite niemalejąco.
' Wejście: n, a potem n liczb.
' Wyjście: posortowane liczby w jednym wierszu.
Option Strict On

Imports System
Imports System.Globalization

Module Program
    Sub HeapSort(values As Integer())
        ' Idziemy od dołu, więc poddrzewa dzieci są już kopcami.
        For parent As Integer = values.Length \ 2 - 1 To 0 Step -1
            SiftDown(values, parent, values.Length)
        Next
        ' Maksimum trafia tuż za kopiec, na swoje ostateczne miejsce.
        For size As Integer = values.Length - 1 To 1 Step -1
            SwapValues(values(0), values(size))
            SiftDown(values, 0, size)
        Next
    End Sub

    ' Przesiewa w dół w kopcu złożonym z pierwszych size elementów.
    Private Sub SiftDown(values As Integer(), parent As Integer,
                         size As Integer)
        While 2 * parent + 1 < size
            Dim child As Integer = 2 * parent + 1
            ' Tylko większe dziecko może zostać rodzicem drugiego.
            If child + 1 < size AndAlso values(child + 1) > values(child) Then
                child += 1
            End If
            If values(parent) >= values(child) Then
                Exit While
            End If
            SwapValues(values(parent), values(child))
            parent = child
        End While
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

        HeapSort(values)

        Console.WriteLine(String.Join(" ", values))
    End Sub
End Module
