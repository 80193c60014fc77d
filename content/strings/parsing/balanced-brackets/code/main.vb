' Poprawność nawiasowania: sprawdza stosem pary (), [] i {}.
' Wejście: jeden wiersz; znaki inne niż nawiasy są pomijane.
' Wyjście: TAK albo NIE i w drugim wierszu pozycja błędu, liczona od zera.
Option Strict On

Imports System
Imports System.Collections.Generic

Module Program
    Private Const Opening As String = "([{"
    Private Const Closing As String = ")]}"

    ' Zwraca pozycję błędnego nawiasu albo -1, gdy nawiasowanie jest poprawne.
    Function FindBracketError(text As String) As Integer
        ' Pozycje nawiasów, które czekają na zamknięcie.
        Dim stack As New Stack(Of Integer)
        For i As Integer = 0 To text.Length - 1
            If Opening.Contains(text(i)) Then
                stack.Push(i)
            ElseIf Closing.Contains(text(i)) Then
                Dim expected As Char = Opening(Closing.IndexOf(text(i)))
                If stack.Count = 0 OrElse text(stack.Pop()) <> expected Then
                    Return i
                End If
            End If
        Next
        Return If(stack.Count = 0, -1, stack.Peek())
    End Function

    Sub Main()
        Dim errorIndex As Integer = FindBracketError(If(Console.ReadLine(), ""))
        If errorIndex = -1 Then
            Console.WriteLine("TAK")
        Else
            Console.WriteLine("NIE")
            Console.WriteLine(errorIndex)
        End If
    End Sub
End Module
