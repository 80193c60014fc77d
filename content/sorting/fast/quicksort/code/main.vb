' Sortowanie szybkie: porządkuje liczby całkowite niemalejąco.
' Wejście: n, a potem n liczb.
' Wyjście: posortowane liczby w jednym wierszu.
Option Strict On

Imports System
Imports System.Globalization

Module Program
    ' Sortuje fragment od left do right włącznie.
    Sub Quicksort(values As Integer(), left As Integer, right As Integer)
        ' Krótszą część sortuje rekurencja, a dłuższą pętla:
        ' dzięki temu stos ma głębokość O(log n).
        While left < right
            Dim split As Integer = Partition(values, left, right)
            If split - left < right - split Then
                Quicksort(values, left, split)
                left = split + 1
            Else
                Quicksort(values, split + 1, right)
                right = split
            End If
        End While
    End Sub

    ' Podział Hoare'a. Zwraca indeks, na którym kończy się lewa część.
    Private Function Partition(
        values As Integer(), left As Integer, right As Integer
    ) As Integer
        ' Środek zaokrąglony w dół gwarantuje dwie niepuste części.
        Dim pivot As Integer = values(left + (right - left) \ 2)
        Dim i As Integer = left
        Dim j As Integer = right
        Do
            ' Oba indeksy stają też na elementach równych osiowemu,
            ' więc powtórzenia rozkładają się na obie części.
            While values(i) < pivot
                i += 1
            End While
            While values(j) > pivot
                j -= 1
            End While
            If i >= j Then
                Return j
            End If
            Dim saved As Integer = values(i)
            values(i) = values(j)
            values(j) = saved
            i += 1
            j -= 1
        Loop
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim count As Integer = Integer.Parse(tokens(0))
        Dim values(count - 1) As Integer
        For i As Integer = 0 To count - 1
            values(i) = Integer.Parse(tokens(i + 1))
        Next

        Quicksort(values, 0, count - 1)

        Console.WriteLine(String.Join(" ", values))
    End Sub
End Module
