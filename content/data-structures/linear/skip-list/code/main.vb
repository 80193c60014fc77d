' Lista z przeskokami: uporządkowany zbiór liczb z losowymi skrótami.
' Wejście: q, a potem q poleceń + x, - x albo ? x.
' Wyjście: TAK lub NIE dla każdego pytania, potem poziomy od najwyższego.
Option Strict On

Imports System
Imports System.Collections.Generic

Class SkipList
    Private Const MaxHeight As Integer = 32
    Private Const Multiplier As Long = 48271
    Private Const Modulus As Long = Integer.MaxValue

    Private Class Node
        Public ReadOnly Key As Long
        Public ReadOnly [Next] As Node()

        Public Sub New(key As Long, height As Integer)
            Me.Key = key
            Me.Next = New Node(height - 1) {}
        End Sub
    End Class

    ' Klucza głowy nigdy nie odczytujemy.
    Private ReadOnly _head As New Node(0, MaxHeight)
    Private _levelCount As Integer
    Private _randomState As Long

    ' Ziarno musi być liczbą od 1 do Modulus - 1.
    Public Sub New(seed As Long)
        _randomState = seed
    End Sub

    Public ReadOnly Property LevelCount As Integer
        Get
            Return _levelCount
        End Get
    End Property

    Public Function Contains(key As Long) As Boolean
        Dim node As Node = FindPredecessors(key)(0).Next(0)
        Return node IsNot Nothing AndAlso node.Key = key
    End Function

    Public Sub Insert(key As Long)
        Dim predecessors As Node() = FindPredecessors(key)
        Dim successor As Node = predecessors(0).Next(0)
        If successor IsNot Nothing AndAlso successor.Key = key Then
            Return
        End If
        Dim height As Integer = GenerateHeight()
        Dim node As New Node(key, height)
        For level As Integer = 0 To height - 1
            node.Next(level) = predecessors(level).Next(level)
            predecessors(level).Next(level) = node
        Next
        _levelCount = Math.Max(_levelCount, height)
    End Sub

    Public Sub Remove(key As Long)
        Dim predecessors As Node() = FindPredecessors(key)
        Dim node As Node = predecessors(0).Next(0)
        If node Is Nothing OrElse node.Key <> key Then
            Return
        End If
        For level As Integer = 0 To node.Next.Length - 1
            predecessors(level).Next(level) = node.Next(level)
            If _head.Next(level) Is Nothing Then
                _levelCount -= 1
            End If
        Next
    End Sub

    Public Iterator Function TraverseLevel(
            level As Integer) As IEnumerable(Of Long)
        Dim node As Node = _head.Next(level)
        While node IsNot Nothing
            Yield node.Key
            node = node.Next(level)
        End While
    End Function

    Private Function FindPredecessors(key As Long) As Node()
        ' Na pustych poziomach poprzednikiem pozostaje głowa.
        Dim predecessors(MaxHeight - 1) As Node
        Array.Fill(predecessors, _head)
        Dim node As Node = _head
        For level As Integer = _levelCount - 1 To 0 Step -1
            While node.Next(level) IsNot Nothing AndAlso
                    node.Next(level).Key < key
                node = node.Next(level)
            End While
            predecessors(level) = node
        Next
        Return predecessors
    End Function

    ' Każdy następny poziom węzeł osiąga z prawdopodobieństwem 1/2.
    Private Function GenerateHeight() As Integer
        Dim height As Integer = 1
        While height < MaxHeight AndAlso GenerateBit() = 1
            height += 1
        End While
        Return height
    End Function

    Private Function GenerateBit() As Long
        _randomState = _randomState * Multiplier Mod Modulus
        Return _randomState Mod 2
    End Function
End Class

Module Program
    Sub Main()
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim q As Integer = Integer.Parse(tokens.Dequeue())
        Dim list As New SkipList(seed:=324)
        For i As Integer = 1 To q
            Dim command As String = tokens.Dequeue()
            Dim key As Long = Long.Parse(tokens.Dequeue())
            Select Case command
                Case "+"
                    list.Insert(key)
                Case "-"
                    list.Remove(key)
                Case "?"
                    Console.WriteLine(If(list.Contains(key), "TAK", "NIE"))
            End Select
        Next
        For level As Integer = list.LevelCount - 1 To 0 Step -1
            Console.WriteLine(String.Join(" ", list.TraverseLevel(level)))
        Next
    End Sub
End Module
