' Metoda zejść rekurencyjnych: kalkulator z działaniami + - * / i nawiasami.
' Wejście: q, a potem q wyrażeń, po jednym w wierszu.
' Wyjście: wartość każdego wyrażenia albo BRAK i indeks błędu.
Option Strict On

Imports System
Imports System.Globalization

Class ExpressionException
    Inherits Exception

    Public ReadOnly Property Index As Integer

    Public Sub New(index As Integer)
        MyBase.New($"invalid expression at index {index}")
        Me.Index = index
    End Sub
End Class

Class RecursiveDescentParser
    Private ReadOnly _text As String
    Private _index As Integer ' Pierwszy nieprzeczytany znak.

    Public Sub New(text As String)
        _text = text
    End Sub

    Public Function EvaluateText() As Double
        Dim value As Double = ParseExpression()
        If _index < _text.Length Then Throw New ExpressionException(_index)
        Return value
    End Function

    Private Function ParseExpression() As Double
        ' Pętla zamiast rekurencji daje łączność lewostronną.
        Dim value As Double = ParseTerm()
        Do
            If AcceptSymbol("+"c) Then
                value += ParseTerm()
            ElseIf AcceptSymbol("-"c) Then
                value -= ParseTerm()
            Else
                Return value
            End If
        Loop
    End Function

    Private Function ParseTerm() As Double
        Dim value As Double = ParseFactor()
        Do
            If AcceptSymbol("*"c) Then
                value *= ParseFactor()
            ElseIf AcceptSymbol("/"c) Then
                Dim operatorIndex As Integer = _index - 1
                Dim divisor As Double = ParseFactor()
                If divisor = 0 Then Throw New ExpressionException(operatorIndex)
                value /= divisor
            Else
                Return value
            End If
        Loop
    End Function

    Private Function ParseFactor() As Double
        If AcceptSymbol("-"c) Then Return -ParseFactor()
        If AcceptSymbol("("c) Then
            Dim value As Double = ParseExpression()
            If Not AcceptSymbol(")"c) Then Throw New ExpressionException(_index)
            Return value
        End If
        Return ParseNumber()
    End Function

    Private Function ParseNumber() As Double
        Dim start As Integer = _index
        While Char.IsAsciiDigit(PeekSymbol())
            _index += 1
        End While
        If _index = start Then Throw New ExpressionException(start)
        Return Double.Parse(_text.Substring(start, _index - start))
    End Function

    Private Function AcceptSymbol(expected As Char) As Boolean
        ' Spacje pomijamy także wtedy, gdy znak za nimi nie pasuje.
        While PeekSymbol() = " "c
            _index += 1
        End While
        If PeekSymbol() <> expected Then Return False
        _index += 1
        Return True
    End Function

    Private Function PeekSymbol() As Char
        Return If(_index < _text.Length, _text(_index), Char.MinValue)
    End Function
End Class

Module Program
    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim queryCount As Integer = Integer.Parse(Console.ReadLine())
        For i As Integer = 1 To queryCount
            Dim parser As New RecursiveDescentParser(Console.ReadLine())
            Try
                Console.WriteLine(parser.EvaluateText().ToString("F4"))
            Catch ex As ExpressionException
                Console.WriteLine($"BRAK {ex.Index}")
            End Try
        Next
    End Sub
End Module
