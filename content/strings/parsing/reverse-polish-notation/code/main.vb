' Oblicza wartość wyrażenia w odwrotnej notacji polskiej.
' Wejście: q, a potem q wierszy z tokenami oddzielonymi spacjami.
' Wyjście: wartości wyrażeń; BRAK przy złym zapisie lub dzieleniu przez 0.
Option Strict On

Imports System
Imports System.Collections.Generic
Imports System.Globalization

Module Program
    Function EvaluateRpn(tokens As IEnumerable(Of String)) As Double?
        Dim stack As New Stack(Of Double)
        For Each token As String In tokens
            If IsOperator(token) Then
                If stack.Count < 2 Then Return Nothing
                ' Prawy argument trafił na stos później, więc schodzi pierwszy.
                Dim right As Double = stack.Pop()
                Dim left As Double = stack.Pop()
                If token = "/" AndAlso right = 0 Then Return Nothing
                stack.Push(ApplyOperator(token, left, right))
            Else
                stack.Push(Double.Parse(token, CultureInfo.InvariantCulture))
            End If
        Next
        If stack.Count <> 1 Then Return Nothing
        Return stack.Peek()
    End Function

    Private Function IsOperator(token As String) As Boolean
        Return token.Length = 1 AndAlso "+-*/".Contains(token)
    End Function

    Private Function ApplyOperator(
        symbol As String, left As Double, right As Double
    ) As Double
        Select Case symbol
            Case "+"
                Return left + right
            Case "-"
                Return left - right
            Case "*"
                Return left * right
            Case Else
                Return left / right
        End Select
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim queryCount As Integer = Integer.Parse(Console.ReadLine())
        For i As Integer = 1 To queryCount
            Dim tokens As String() = Console.ReadLine().Split(
                " "c, StringSplitOptions.RemoveEmptyEntries)
            Console.WriteLine(If(EvaluateRpn(tokens)?.ToString("F4"), "BRAK"))
        Next
    End Sub
End Module
