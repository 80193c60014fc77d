' Wydawanie reszty metodą dynamiczną: najmniej monet o danej sumie.
' Wejście: n i kwota, a potem n dodatnich nominałów.
' Wyjście: liczba monet, a pod nią ich nominały, albo samo -1.
Option Strict On

Imports System
Imports System.Collections.Generic

Module Program
    ' Zwraca wydane monety albo Nothing, gdy kwoty nie da się wydać.
    Function MakeChange(
        coins As Integer(), amount As Integer
    ) As List(Of Integer)
        ' Zastępuje nieskończoność: tylu monet nie ma żaden zestaw.
        Dim unreachable As Integer = amount + 1
        Dim fewest(amount) As Integer
        Dim lastCoin(amount) As Integer
        For x As Integer = 1 To amount
            fewest(x) = unreachable
            For Each coin As Integer In coins
                If coin <= x AndAlso fewest(x - coin) + 1 < fewest(x) Then
                    fewest(x) = fewest(x - coin) + 1
                    lastCoin(x) = coin
                End If
            Next
        Next
        If fewest(amount) = unreachable Then
            Return Nothing
        End If

        Dim change As New List(Of Integer)
        Dim remaining As Integer = amount
        ' Zapisany nominał prowadzi do kwoty, która wymaga o monetę mniej.
        While remaining > 0
            change.Add(lastCoin(remaining))
            remaining -= lastCoin(remaining)
        End While
        Return change
    End Function

    Sub Main()
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim count As Integer = Integer.Parse(tokens(0))
        Dim amount As Integer = Integer.Parse(tokens(1))
        Dim coins(count - 1) As Integer
        For i As Integer = 0 To count - 1
            coins(i) = Integer.Parse(tokens(i + 2))
        Next

        Dim change As List(Of Integer) = MakeChange(coins, amount)

        If change Is Nothing Then
            Console.WriteLine("-1")
        Else
            Console.WriteLine(change.Count)
            Console.WriteLine(String.Join(" ", change))
        End If
    End Sub
End Module
