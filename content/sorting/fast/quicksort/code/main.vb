' Sortowanie szybkie: porządkuje liczby całkowite niemalejąco.
' Wejście: n, a potem n liczb.
' Wyjście: posortowane liczby w jednym wierszu.
Option Strict On

Imports System
Imports System.Globalization

Module Program
    Sub Quicksort(values As Integer(), seed As Integer)
        ' Tasowanie burzy układy danych, które dawałyby nierówne podziały.
        ShuffleValues(values, seed)
        SortRange(values, 0, values.Length - 1)
    End Sub

    ' Sortuje fragment od left do right włącznie.
    Private Sub SortRange(
        values As Integer(), left As Integer, right As Integer
    )
        ' Krótszą część sortuje rekurencja, a dłuższą pętla:
        ' dzięki temu stos ma głębokość O(log n).
        While left < right
            Dim split As Integer = Partition(values, left, right)
            If split - left < right - split Then
                SortRange(values, left, split)
                left = split + 1
            Else
                SortRange(values, split + 1, right)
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
            SwapValues(values(i), values(j))
            i += 1
            j -= 1
        Loop
    End Function

    ' Tasowanie Fishera-Yatesa z generatorem Lehmera; 0 < seed < 2^31 - 1.
    Private Sub ShuffleValues(values As Integer(), seed As Integer)
        Dim state As Long = seed
        For i As Integer = values.Length - 1 To 1 Step -1
            state = state * 48271 Mod 2147483647
            SwapValues(values(i), values(CInt(state Mod (i + 1))))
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

        Quicksort(values, seed:=1)

        Console.WriteLine(String.Join(" ", values))
    End Sub
End Module
