' Zachłanne wydawanie reszty: zawsze największy nominał, który się mieści.
' Wejście: n (co najmniej 1) i kwota, a potem n różnych dodatnich nominałów.
' Wyjście: liczba monet i wiersze „nominał sztuki” albo BRAK.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic
Imports System.Linq

Module Program
    ' Zwraca Nothing, gdy metoda utknie, choć inny zestaw monet może istnieć.
    Function MakeGreedyChange(
        denominations As Integer(), amount As Integer
    ) As List(Of (Denomination As Integer, Count As Integer))
        Dim change As New List(Of (Denomination As Integer, Count As Integer))
        Dim remaining As Integer = amount
        For Each denomination In denominations.OrderDescending()
            ' Jedno dzielenie zastępuje wielokrotne odejmowanie monety.
            Dim count As Integer = remaining \ denomination
            remaining = remaining Mod denomination
            If count > 0 Then
                change.Add((denomination, count))
            End If
        Next
        Return If(remaining = 0, change, Nothing)
    End Function

    Sub Main()
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim n As Integer = Integer.Parse(tokens(0))
        Dim amount As Integer = Integer.Parse(tokens(1))
        Dim denominations(n - 1) As Integer
        For i As Integer = 0 To n - 1
            denominations(i) = Integer.Parse(tokens(i + 2))
        Next

        Dim change = MakeGreedyChange(denominations, amount)

        If change Is Nothing Then
            Console.WriteLine("BRAK")
            Return
        End If
        Console.WriteLine(change.Sum(Function(coins) coins.Count))
        For Each coins In change
            Console.WriteLine($"{coins.Denomination} {coins.Count}")
        Next
    End Sub
End Module
