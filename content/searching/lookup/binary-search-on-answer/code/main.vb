' Wyszukiwanie binarne po wyniku: dobiera ładowność promu.
' Wejście: n i limit kursów k, a potem masy n kolejnych pojazdów.
' Wyjście: najmniejsza ładowność, przy której wystarcza k kursów.
Option Strict On

Imports System
Imports System.Linq

Module Program
    ' Zwraca najmniejszą liczbę z [left, right], która spełnia warunek.
    ' Warunek musi być monotoniczny i prawdziwy dla right.
    Function BinarySearchOnAnswer(left As Long, right As Long,
                                  isFeasible As Predicate(Of Long)) As Long
        While left < right
            Dim middle As Long = left + (right - left) \ 2
            If isFeasible(middle) Then
                right = middle
            Else
                left = middle + 1
            End If
        End While
        Return left
    End Function

    ' Zakłada, że żadna masa nie przekracza capacity.
    Function CountTrips(weights As Long(), capacity As Long) As Integer
        Dim tripCount As Integer = 1
        Dim load As Long = 0
        For Each weight As Long In weights
            If load + weight > capacity Then
                tripCount += 1
                load = 0
            End If
            load += weight
        Next
        Return tripCount
    End Function

    Function FindMinCapacity(weights As Long(), tripLimit As Integer) As Long
        Return BinarySearchOnAnswer(
            weights.DefaultIfEmpty(0L).Max(),
            weights.Sum(),
            Function(capacity) CountTrips(weights, capacity) <= tripLimit)
    End Function

    Sub Main()
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim count As Integer = Integer.Parse(tokens(0))
        Dim tripLimit As Integer = Integer.Parse(tokens(1))
        Dim weights(count - 1) As Long
        For i As Integer = 0 To count - 1
            weights(i) = Long.Parse(tokens(2 + i))
        Next

        Console.WriteLine(FindMinCapacity(weights, tripLimit))
    End Sub
End Module
