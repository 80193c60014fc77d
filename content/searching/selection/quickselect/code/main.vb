' Algorytm Hoare'a: znajduje liczbę, która po posortowaniu ma indeks k.
' Wejście: n i q, potem n liczb oraz q indeksów k, 0 <= k < n.
' Wyjście: znaleziona liczba dla każdego k, w osobnym wierszu.
Option Strict On

Imports System
Imports System.Globalization

Module Program
    ' Przestawia tablicę. Losuje generatorem Lehmera; 0 < seed < 2^31 - 1.
    Function Quickselect(
        values As Integer(), k As Integer, seed As Integer
    ) As Integer
        Dim state As Long = seed
        Dim left As Integer = 0
        Dim right As Integer = values.Length
        ' Indeks k przez cały czas leży w [left, right).
        Do
            state = state * 48271 Mod 2147483647
            Dim pivot As Integer = values(left + CInt(state Mod (right - left)))
            Dim bounds = PartitionRange(values, left, right, pivot)
            If k < bounds.EqualStart Then
                right = bounds.EqualStart
            ElseIf k >= bounds.LargerStart Then
                left = bounds.LargerStart
            Else
                Return pivot
            End If
        Loop
    End Function

    ' Dzieli [left, right) na liczby mniejsze od pivot, równe i większe.
    Private Function PartitionRange(
        values As Integer(), left As Integer, right As Integer, pivot As Integer
    ) As (EqualStart As Integer, LargerStart As Integer)
        Dim equalStart As Integer = left
        Dim largerStart As Integer = right
        Dim i As Integer = left
        While i < largerStart
            If values(i) < pivot Then
                SwapValues(values(i), values(equalStart))
                equalStart += 1
                i += 1
            ElseIf values(i) > pivot Then
                ' Zamiana przynosi niezbadaną liczbę, więc i stoi w miejscu.
                largerStart -= 1
                SwapValues(values(i), values(largerStart))
            Else
                i += 1
            End If
        End While
        Return (equalStart, largerStart)
    End Function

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
        Dim queryCount As Integer = Integer.Parse(tokens(1))
        Dim values(count - 1) As Integer
        For i As Integer = 0 To count - 1
            values(i) = Integer.Parse(tokens(2 + i))
        Next

        For query As Integer = 0 To queryCount - 1
            Dim k As Integer = Integer.Parse(tokens(2 + count + query))
            Console.WriteLine(Quickselect(values, k, seed:=1))
        Next
    End Sub
End Module
