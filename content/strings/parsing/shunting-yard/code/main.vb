' Algorytm stacji rozrządowej: zamienia wyrażenie infiksowe na ONP.
' Wejście: q, a potem q wyrażeń z nawiasami i operatorami + - * / ^.
' Wyjście: tokeny każdego wyrażenia w kolejności ONP; BRAK przy złej składni.
Option Strict On

Imports System
Imports System.Collections.Generic
Imports System.Linq
Imports System.Text.RegularExpressions

Module Program
    Function ConvertToRpn(tokens As String()) As List(Of String)
        If Not IsWellFormed(tokens) Then Return Nothing
        Dim output As New List(Of String)
        Dim stack As New Stack(Of String)
        For Each token As String In tokens
            If IsOperand(token) Then
                output.Add(token)
            ElseIf token = "(" Then
                stack.Push(token)
            ElseIf token = ")" Then
                Do Until stack.Peek() = "("
                    output.Add(stack.Pop())
                Loop
                stack.Pop()
            Else
                ' Nawias otwierający ma priorytet 0, więc zatrzymuje tę pętlę.
                While stack.Count > 0 AndAlso HasPrecedence(stack.Peek(), token)
                    output.Add(stack.Pop())
                End While
                stack.Push(token)
            End If
        Next
        ' Stack wylicza elementy od szczytu do dna.
        output.AddRange(stack)
        Return output
    End Function

    Private Function IsOperand(token As String) As Boolean
        Return Char.IsLetterOrDigit(token(0))
    End Function

    Private Function GetPrecedence(token As String) As Integer
        Select Case token
            Case "+", "-"
                Return 1
            Case "*", "/"
                Return 2
            Case "^"
                Return 3
            Case Else
                Return 0
        End Select
    End Function

    ' Potęgowanie jest prawostronnie łączne, więc remis nie zdejmuje szczytu.
    Private Function HasPrecedence(top As String, incoming As String) As Boolean
        If incoming = "^" Then
            Return GetPrecedence(top) > GetPrecedence(incoming)
        End If
        Return GetPrecedence(top) >= GetPrecedence(incoming)
    End Function

    Private Function IsWellFormed(tokens As String()) As Boolean
        Dim expectsOperand As Boolean = True
        Dim depth As Integer = 0
        For Each token As String In tokens
            If expectsOperand AndAlso token = "(" Then
                depth += 1
            ElseIf expectsOperand AndAlso IsOperand(token) Then
                expectsOperand = False
            ElseIf Not expectsOperand AndAlso token = ")" AndAlso depth > 0 Then
                depth -= 1
            ElseIf Not expectsOperand AndAlso GetPrecedence(token) > 0 Then
                expectsOperand = True
            Else
                Return False
            End If
        Next
        Return Not expectsOperand AndAlso depth = 0
    End Function

    Function SplitTokens(expression As String) As String()
        Return Regex.Matches(expression, "[A-Za-z0-9]+|\S").
            Select(Function(match) match.Value).
            ToArray()
    End Function

    Sub Main()
        Dim queryCount As Integer = Integer.Parse(Console.ReadLine())
        For i As Integer = 1 To queryCount
            Dim tokens As String() = SplitTokens(Console.ReadLine())
            Dim output As List(Of String) = ConvertToRpn(tokens)
            If output Is Nothing Then
                Console.WriteLine("BRAK")
            Else
                Console.WriteLine(String.Join(" ", output))
            End If
        Next
    End Sub
End Module
